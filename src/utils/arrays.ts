export function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const reorderedItems = items.filter((_item, index) => index !== fromIndex);
  reorderedItems.splice(toIndex, 0, items[fromIndex]);
  return reorderedItems;
}

export function toggleItem<Item>(items: Item[], toggledItem: Item): Item[] {
  return items.includes(toggledItem)
    ? items.filter(item => item !== toggledItem)
    : [...items, toggledItem];
}
