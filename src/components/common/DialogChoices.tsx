import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import { space } from '@/theme/tokens';

interface DialogChoicesProps {
  children: ReactNode;
}

/** Lists a dialog's choices, two to a row where the window is too short for one column. */
export function DialogChoices({ children }: DialogChoicesProps): ReactElement {
  const { isShort } = useScreenLayout();
  const choices = Children.toArray(children);
  const isFullWidth = (index: number): boolean =>
    !isShort || (index === 0 && choices.length % 2 === 1);
  return (
    <View style={styles.choices}>
      {choices.map((choice, index) => (
        <View key={index} style={isFullWidth(index) ? styles.fullWidth : styles.halfWidth}>
          {choice}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fullWidth: { width: '100%' },
  halfWidth: { flexBasis: '45%', flexGrow: 1 },
});
