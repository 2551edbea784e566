import { useState } from 'react';

interface KeyedItem {
  key: string;
}

function sortByPreviousIndex<Item extends KeyedItem>(items: Item[], previousItems: Item[]): Item[] {
  const indexByKey = new Map(previousItems.map(({ key }, index) => [key, index]));
  const getIndex = ({ key }: Item): number => indexByKey.get(key) ?? previousItems.length;
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}

/**
 * Returns the memoized array `items` with the items of the last render first, in their old order.
 * On Android, react-native-maps 1.27 overwrites the marker at the index of an inserted one, and the
 * overwritten marker then stays on the map.
 */
export function useAppendOnlyOrder<Item extends KeyedItem>(items: Item[]): Item[] {
  const [previousInput, setPreviousInput] = useState(items);
  const [orderedItems, setOrderedItems] = useState(items);

  if (items !== previousInput) {
    setPreviousInput(items);
    setOrderedItems(sortByPreviousIndex(items, orderedItems));
  }
  return orderedItems;
}
