import { useState } from 'react';

export interface Selection<Item> {
  items: Item[];
  isSelected(item: Item): boolean;
  toggleItem(item: Item): void;
}

/** The checked rows of a picker, in the order in which they were checked. */
export function useSelection<Item extends { id: string }>(): Selection<Item> {
  const [items, setItems] = useState<Item[]>([]);
  const isSelected = (item: Item) => items.some(({ id }) => id === item.id);
  return {
    items,
    isSelected,
    toggleItem: item =>
      setItems(isSelected(item) ? items.filter(({ id }) => id !== item.id) : [...items, item]),
  };
}
