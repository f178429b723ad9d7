import {restartApp} from '../support/phone';
import type {Scene} from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'update-required',
    async runSteps({page, account}) {
      await page.evaluate(
        key => window.previewServices.keyValueStorage.setMany({[key]: '999'}),
        `user:${account.seed.userId}:formatVersion`,
      );
      await restartApp(page);
    },
  },
];
