export interface DragPosition {
  fromIndex: number;
  toIndex: number;
}

/** Returns the index of a row dragged by offsetY. It passes a row at half its height. */
export function getDropIndex(
  rowHeights: number[],
  fromIndex: number,
  offsetY: number,
): number {
  const step = offsetY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offsetY);
  let index = fromIndex;
  while (
    rowHeights[index + step] !== undefined &&
    remainingDistance > rowHeights[index + step] / 2
  ) {
    index += step;
    remainingDistance -= rowHeights[index];
  }
  return index;
}

/** Returns -1 if the row at index moves up to make room, 1 if down, otherwise 0. */
export function getShiftDirection(
  index: number,
  { fromIndex, toIndex }: DragPosition,
): number {
  if (fromIndex < index && index <= toIndex) {
    return -1;
  }
  return toIndex <= index && index < fromIndex ? 1 : 0;
}
