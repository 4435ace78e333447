import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { LogoMark } from '@/components/common/LogoMark';
import { gradientStops, palette, sizes, space } from '@/theme/tokens';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <LinearGradient
      colors={gradientStops.timeplane}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.screen}
    >
      <LogoMark size={sizes.image} />
      <View style={styles.message}>
        <AppText role="heading" variant="headline" isCentered>
          Something went wrong
        </AppText>
        <AppText variant="lead" color={palette.textSecondary} isCentered>
          {
            'Playback has stopped and every note was released.\nRestart to carry on with your scene.'
          }
        </AppText>
        <ActionButton
          label="Restart"
          glyph="restart"
          variant="primary"
          onPress={resetErrorBoundary}
        />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: {
    alignItems: 'center',
    flex: 1,
    gap: space.lg,
    justifyContent: 'center',
    padding: space.lg,
  },
  message: { gap: space.md },
});
