import {buildProfile} from '@dev/testing/recordBuilders';
import type {Scene, SceneContext} from '../support/scene';

const records = [buildProfile({onboardingDone: false})];

async function openLocationStep({page, t}: SceneContext): Promise<void> {
  await page.getByRole('button', {name: t('actions.continue')}).click();
  await page.getByText(t('settings:onboarding.location.title')).waitFor();
}

export const scenes: Scene[] = [
  {name: 'bag-type', records},
  {
    name: 'bag-type-errors',
    records,
    async runSteps({page, t}) {
      await page.getByLabel(t('settings:catalog.name')).fill('');
      await page.getByLabel(t('settings:bagType.weight')).fill('150');
      await page.getByRole('button', {name: t('actions.continue')}).click();
    },
  },
  {name: 'location', records, runSteps: openLocationStep},
  {
    name: 'season',
    records,
    async runSteps(context) {
      const {page, t} = context;
      await openLocationStep(context);
      await page.getByRole('button', {name: t('actions.continue')}).click();
    },
  },
];
