export const hasSameOrder = (items, otherItems) =>
  items.length === otherItems.length && items.every((item, index) => item === otherItems[index]);

export const hasSameItems = (items, otherItems) => hasSameOrder([...items].sort(), [...otherItems].sort());

export function moveItem(items, fromIndex, toIndex) {
  const nextItems = items.filter((item, index) => index !== fromIndex);
  nextItems.splice(toIndex, 0, items[fromIndex]);
  return nextItems;
}
