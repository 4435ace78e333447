import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Absorbs touches just after it mounts, so that a double tap cannot open and confirm a dialog. */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
