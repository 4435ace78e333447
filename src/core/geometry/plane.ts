import { clamp, modulo } from '@/core/math';

/** A position in plane units: the square spans 0-1, and y grows downward. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export const PLANE_CENTER: Point = { x: 0.5, y: 0.5 };
export const PLANE_DIAGONAL = Math.SQRT2;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function computeDistance(first: Point, second: Point): number {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns the cross product of the vectors from the center to `first` and to `second`. */
export function computeCrossProduct(first: Point, second: Point): number {
  const { x: centerX, y: centerY } = PLANE_CENTER;
  return (first.x - centerX) * (second.y - centerY) - (first.y - centerY) * (second.x - centerX);
}

/** Rotates `point` about the center; a positive `angleDeg` is clockwise on screen. */
export function rotatePoint(point: Point, angleDeg: number): Point {
  'worklet';
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const offsetX = point.x - PLANE_CENTER.x;
  const offsetY = point.y - PLANE_CENTER.y;
  return {
    x: PLANE_CENTER.x + offsetX * cosine - offsetY * sine,
    y: PLANE_CENTER.y + offsetX * sine + offsetY * cosine,
  };
}

export function clampToPlane(point: Point): Point {
  'worklet';
  return { x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1) };
}

export function snapToGrid(point: Point, gridSize: number): Point {
  return {
    x: Math.round(point.x * gridSize) / gridSize,
    y: Math.round(point.y * gridSize) / gridSize,
  };
}

/** Returns the clockwise angle in [0, 360) from 12 o'clock to `point`, seen from the center. */
export function computeBearingDeg(point: Point): number {
  const angleRad = Math.atan2(point.x - PLANE_CENTER.x, PLANE_CENTER.y - point.y);
  return modulo(angleRad / RADIANS_PER_DEGREE, 360);
}

/** Returns the point `distance` plane units from the center in direction `bearingDeg`. */
export function getPointAtBearing(bearingDeg: number, distance: number): Point {
  'worklet';
  return rotatePoint({ x: PLANE_CENTER.x, y: PLANE_CENTER.y - distance }, bearingDeg);
}
