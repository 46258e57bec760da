import { useContext, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { ScrollLockContext } from '../ScreenScrollView';
import {
  getDropIndex,
  getShiftDirection,
  type DragPosition,
} from './dragGeometry';

interface DragReorderOptions {
  rowIds: string[];
  onDragStart(): void;
  onReorder(fromIndex: number, toIndex: number): void;
}

export type DragReorder = ReturnType<typeof useDragReorder>;

export function useDragReorder({
  rowIds,
  onDragStart,
  onReorder,
}: DragReorderOptions) {
  const setScrollLocked = useContext(ScrollLockContext);
  const heightsByIdRef = useRef(new Map<string, number>());
  const [dragOffsetY] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<
    (DragPosition & { rowHeight: number }) | null
  >(null);

  function getRowHeights(): number[] {
    return rowIds.map(id => heightsByIdRef.current.get(id) ?? 0);
  }

  function setRowHeight(rowId: string, height: number) {
    heightsByIdRef.current.set(rowId, height);
  }

  function getTranslateY(index: number): Animated.Value | number {
    if (!drag) {
      return 0;
    }
    return index === drag.fromIndex
      ? dragOffsetY
      : getShiftDirection(index, drag) * drag.rowHeight;
  }

  function startDrag(index: number) {
    setDrag({
      fromIndex: index,
      toIndex: index,
      rowHeight: getRowHeights()[index],
    });
    setScrollLocked(true);
    onDragStart();
  }

  function moveDrag(index: number, offsetY: number) {
    dragOffsetY.setValue(offsetY);
    const toIndex = getDropIndex(getRowHeights(), index, offsetY);
    if (drag && toIndex !== drag.toIndex) {
      setDrag({ ...drag, toIndex });
    }
  }

  function endDrag(index: number, offsetY: number) {
    dragOffsetY.setValue(0);
    setDrag(null);
    setScrollLocked(false);
    onReorder(index, getDropIndex(getRowHeights(), index, offsetY));
  }

  return {
    draggedIndex: drag?.fromIndex,
    getTranslateY,
    setRowHeight,
    startDrag,
    moveDrag,
    endDrag,
  };
}
