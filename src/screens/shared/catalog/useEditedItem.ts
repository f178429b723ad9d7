import {useState} from 'react';
import type {CatalogItem} from '@domain/records';

/** Keeps returning an item that is deleted while its form is open, so that the form does not turn into a new one. */
export function useEditedItem<Item extends CatalogItem>(
  items: readonly Item[],
  itemId: string | undefined,
): Item | undefined {
  const currentItem = items.find(item => item.id === itemId);
  const [initialItem] = useState(currentItem);
  return itemId ? (currentItem ?? initialItem) : undefined;
}
