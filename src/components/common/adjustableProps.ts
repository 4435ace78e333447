import type { ViewProps } from 'react-native';

import type { Range } from '@/core/math';

interface AdjustableOptions {
  readonly label: string;
  readonly range: Range;
  /** Undefined while the value changes on its own. */
  readonly value: number | undefined;
  readonly valueText: string;
  readonly onAdjust: (direction: 1 | -1) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that let a screen reader announce and adjust a slider or dial. */
export function createAdjustableProps({
  label,
  range,
  value,
  valueText,
  onAdjust,
}: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    // The native accessibility value is an integer.
    'aria-valuenow': value === undefined ? undefined : Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
