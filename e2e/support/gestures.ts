import type {Locator} from '@playwright/test';

const DRAG_STEP_COUNT = 10;

/** Drags from the right end of `target`, and leaves the pointer down. */
export async function dragLeft(
  target: Locator,
  distance: number,
): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error('target has no bounding box');
  }
  const {mouse} = target.page();
  const x = box.x + box.width * 0.9;
  const y = box.y + box.height / 2;
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x - distance, y, {steps: DRAG_STEP_COUNT});
}
