import * as Haptics from 'expo-haptics';

import { type Point, snapToGrid } from '@/core/geometry/plane';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Returns where an object placed at `point` lands, which is on the grid while snap is on. */
export function getPlacementPoint(point: Point): Point {
  const { gridSnap, gridSize } = usePreferencesStore.getState();
  return gridSnap ? snapToGrid(point, gridSize) : point;
}

export function playPlacementHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
