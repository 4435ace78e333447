import { getPointAtBearing } from '@/core/geometry/plane';
import { createIntegerSequence } from '@/core/math';

interface TickRing {
  /** The side of the square that the ring is centered in. All lengths are in points. */
  readonly size: number;
  readonly radius: number;
  readonly tickLength: number;
  readonly tickCount: number;
}

/** Returns SVG path data for a ring of evenly spaced radial ticks. */
export function createTickPath({ size, radius, tickLength, tickCount }: TickRing): string {
  function formatPoint(tickIndex: number, distance: number): string {
    const { x, y } = getPointAtBearing((tickIndex * 360) / tickCount, distance / size);
    return `${(x * size).toFixed(1)} ${(y * size).toFixed(1)}`;
  }
  return createIntegerSequence(tickCount)
    .map(
      (tickIndex) =>
        `M${formatPoint(tickIndex, radius - tickLength / 2)}L${formatPoint(tickIndex, radius + tickLength / 2)}`
    )
    .join('');
}
