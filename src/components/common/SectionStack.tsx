import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

interface SectionStackProps {
  children: ReactNode;
}

/** Keeps sections under each other in a panel of two columns, beside one tall section. */
export function SectionStack({ children }: SectionStackProps): ReactElement {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: space.section },
});
