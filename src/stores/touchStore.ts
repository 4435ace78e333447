import { create } from 'zustand';

import type { Point } from '@/core/geometry/plane';
import type { DragPoints } from '@/core/sequencer/triggerGroups';

/** A touch in PLAY that lasts this long places a looping playhead. */
export const LONG_PRESS_MS = 500;

export interface LongPress extends Point {
  readonly startMs: number;
}

/** Touches in progress on the timeplane. A drag changes the scene only when it ends. */
export interface TouchState {
  readonly dragPoints: DragPoints;
  readonly longPresses: readonly LongPress[];
}

export const useTouchStore = create<TouchState>(() => ({ dragPoints: {}, longPresses: [] }));

export function setDragPoint(objectId: string, point: Point): void {
  useTouchStore.setState((state) => ({ dragPoints: { ...state.dragPoints, [objectId]: point } }));
}

export function removeDragPoint(objectId: string): void {
  const dragPoints = { ...useTouchStore.getState().dragPoints };
  delete dragPoints[objectId];
  useTouchStore.setState({ dragPoints });
}

export function addLongPress(longPress: LongPress): void {
  useTouchStore.setState((state) => ({ longPresses: [...state.longPresses, longPress] }));
}

export function removeLongPress(longPress: LongPress): void {
  useTouchStore.setState((state) => ({
    longPresses: state.longPresses.filter((other) => other !== longPress),
  }));
}
