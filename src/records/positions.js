export const POSITION_GAP = 65536;

export function compareByPosition(left, right) {
  return left.position - right.position || (left.id < right.id ? -1 : 1);
}

/** Returns the position after the last of sortedItems. */
export function getEndPosition(sortedItems) {
  return (sortedItems.at(-1)?.position ?? 0) + POSITION_GAP;
}

/**
 * Returns the [item, position] pairs that move an item from fromIndex to
 * toIndex: one pair, or one for every item when no gap is left.
 */
export function getMovePositions(sortedItems, fromIndex, toIndex) {
  if (
    fromIndex === toIndex ||
    !sortedItems[fromIndex] ||
    !sortedItems[toIndex]
  ) {
    return [];
  }
  const items = [...sortedItems];
  const [movedItem] = items.splice(fromIndex, 1);
  items.splice(toIndex, 0, movedItem);

  const previous = items[toIndex - 1];
  const next = items[toIndex + 1];
  if (!previous) {
    return [[movedItem, next.position - POSITION_GAP]];
  }
  if (!next) {
    return [[movedItem, previous.position + POSITION_GAP]];
  }
  if (next.position - previous.position > 1) {
    return [[movedItem, Math.floor((previous.position + next.position) / 2)]];
  }
  return items.map((item, index) => [item, (index + 1) * POSITION_GAP]);
}
