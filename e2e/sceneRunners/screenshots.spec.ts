import {loadScenes, sceneTest, waitForTransitions} from './sceneTest';

const MAX_FULL_HEIGHT = 4000;

/** Returns the height that the scroll view in the middle of the screen hides. */
function measureOverflow() {
  const overflows = document
    .elementsFromPoint(innerWidth / 2, innerHeight / 2)
    .filter(element => getComputedStyle(element).overflowY === 'auto')
    .map(element => element.scrollHeight - element.clientHeight);
  return overflows[0] ?? 0;
}

for (const scene of loadScenes()) {
  sceneTest(scene.name, async ({openScene}, {project}) => {
    const page = await openScene(scene);
    const pathPrefix = `screenshots/${project.name}/${scene.name}`;
    await page.screenshot({path: `${pathPrefix}.png`});

    const overflow = await page.evaluate(measureOverflow);
    if (overflow > 0) {
      const {width, height} = page.viewportSize()!;
      await page.setViewportSize({
        width,
        height: Math.min(height + overflow, MAX_FULL_HEIGHT),
      });
      await waitForTransitions(page);
      await page.screenshot({path: `${pathPrefix}.full.png`});
    }
  });
}
