import {yieldToInterface} from '../yieldToInterface';
import type {ProgressListener} from './types';

const DEFAULT_BATCH_SIZE = 1000;

export async function forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void,
  onProgress: ProgressListener,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  for (let index = 0; index < items.length; index += batchSize) {
    if (index > 0) {
      onProgress(index / items.length);
      await yieldToInterface();
    }
    processBatch(items.slice(index, index + batchSize));
  }
}
