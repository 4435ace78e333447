import { clampToPlane, computeDistance, type Point } from '@/core/geometry/plane';
import type { CancelTimer } from '@/playback/Clock';
import { LONG_PRESS_MS } from '@/stores/touchStore';

import type { BeginTouch, TouchContext, TouchHandlers } from './touchHandlers';

/** A finger that moves this many points drags an object. */
const DRAG_THRESHOLD_PT = 8;
/** With nothing to drag, a finger that moves this many points cancels its tap or long press. */
const CANCEL_THRESHOLD_PT = 20;

/** A finger on the timeplane, in points from its top left corner. */
export interface Pointer extends Point {
  readonly id: number;
}

interface ActiveTouch {
  readonly start: Point;
  readonly handlers: TouchHandlers;
  readonly cancelLongPress: CancelTimer | undefined;
  isDragging: boolean;
}

/** Recognizes taps, long presses and drags for each finger on its own. */
export class TouchTracker {
  private readonly touches = new Map<number, ActiveTouch>();

  constructor(
    private readonly beginTouch: BeginTouch,
    private readonly context: TouchContext
  ) {}

  handleDown(pointer: Pointer): void {
    this.endTouch(pointer.id);
    const handlers = this.beginTouch(this.toPlanePoint(pointer), this.context);
    const { onLongPress } = handlers;
    const cancelLongPress =
      onLongPress &&
      this.context.engine.clock.startTimer(() => {
        onLongPress();
        this.endTouch(pointer.id);
      }, LONG_PRESS_MS);
    this.touches.set(pointer.id, { start: pointer, handlers, cancelLongPress, isDragging: false });
  }

  handleMove(pointer: Pointer): void {
    const touch = this.touches.get(pointer.id);
    if (!touch) return;
    const distance = computeDistance(touch.start, pointer);
    if (!touch.handlers.onDrag) {
      if (distance >= CANCEL_THRESHOLD_PT) this.endTouch(pointer.id);
      return;
    }
    touch.isDragging ||= distance >= DRAG_THRESHOLD_PT;
    if (touch.isDragging) touch.handlers.onDrag(this.toPlanePoint(pointer));
  }

  handleUp(pointer: Pointer): void {
    this.handleMove(pointer);
    const touch = this.touches.get(pointer.id);
    if (touch && !touch.isDragging) touch.handlers.onTap?.();
    this.endTouch(pointer.id);
  }

  endAllTouches(): void {
    for (const pointerId of this.touches.keys()) this.endTouch(pointerId);
  }

  private endTouch(pointerId: number): void {
    const touch = this.touches.get(pointerId);
    this.touches.delete(pointerId);
    touch?.cancelLongPress?.();
    touch?.handlers.onEnd?.();
  }

  private toPlanePoint({ x, y }: Point): Point {
    const { planeSize } = this.context;
    return clampToPlane({ x: x / planeSize, y: y / planeSize });
  }
}
