import {readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import type {Page} from '@playwright/test';
import {completeHousehold} from '@dev/testing/completeHousehold';
import type {Language} from '@domain/records';
import {i18n} from '@i18n/i18n';
import {test} from '../support/fixtures';
import type {Scene} from '../support/scene';

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');
/** Longer than the app's transitions, some of which JavaScript drives and no browser API reports. */
const TRANSITION_MILLISECONDS = 600;

export interface SceneOptions {
  language: Language;
  fontScale: number;
}

/** Returns the `scenes` export of every file in e2e/scenes, each name prefixed with its file's. */
export function loadScenes(): Scene[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENE_DIRECTORY).flatMap(fileName => {
    const {scenes = []} = loadModule(path.join(SCENE_DIRECTORY, fileName));
    const feature = path.parse(fileName).name;
    return scenes.map((scene: Scene) => ({
      ...scene,
      name: `${feature}-${scene.name}`,
    }));
  });
}

export async function waitForTransitions(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_MILLISECONDS);
}

export const sceneTest = test.extend<
  SceneOptions & {openScene: (scene: Scene) => Promise<Page>}
>({
  language: ['en', {option: true}],
  fontScale: [1, {option: true}],
  openScene: (
    {createAccount, openPhone, readCode, language, fontScale},
    provide,
  ) =>
    provide(async ({records = [], settings, now, isSignedOut, runSteps}) => {
      const account = await createAccount(
        completeHousehold(records).map(record =>
          record.kind === 'profile' ? {...record, locale: language} : record,
        ),
      );
      const page = await openPhone(isSignedOut ? undefined : account, {
        fontScale,
        now,
        settings,
        reducedMotion: 'reduce',
      });
      await runSteps?.({page, t: i18n.getFixedT(language), account, readCode});
      await waitForTransitions(page);
      return page;
    }),
});
