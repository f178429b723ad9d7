import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {loadScenes, sceneTest, waitForTransitions} from './sceneTest';

/** Rules about the browser's keyboard focus, which a phone's scroll views do not need. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

function describeSeriousViolations({violations}) {
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

for (const scene of loadScenes()) {
  sceneTest(`${scene.name} has no serious violation`, async ({openScene}) => {
    const page = await openScene(scene);
    const lightResults = await new AxeBuilder({page})
      .disableRules(BROWSER_ONLY_RULES)
      .setLegacyMode()
      .analyze();
    await page.emulateMedia({colorScheme: 'dark'});
    await waitForTransitions(page);
    const darkResults = await new AxeBuilder({page})
      .withRules('color-contrast')
      .setLegacyMode()
      .analyze();

    expect(
      [lightResults, darkResults].flatMap(describeSeriousViolations),
    ).toEqual([]);
  });
}
