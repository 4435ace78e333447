import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { SpringButton } from '@/components/common/SpringButton';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useServices } from '@/hooks/useServices';
import { useTransportStore } from '@/stores/transportStore';
import { createHaloStyle } from '@/theme/colors';
import { gradientStops, palette, radii, sizes, space } from '@/theme/tokens';

export function RunButton(): ReactElement {
  const { scheduler } = useServices().engine;
  const { isShort } = useScreenLayout();
  const isRunning = useTransportStore((state) => state.isRunning);
  return (
    <SpringButton
      aria-label={isRunning ? 'Stop' : 'Run'}
      style={[styles.button, isShort ? styles.pill : styles.disc]}
      onPress={() => (isRunning ? scheduler.stopPlayback() : scheduler.startPlayback())}
    >
      <LinearGradient
        colors={gradientStops.runButton}
        start={[0.2, 0]}
        end={[0.8, 1]}
        style={styles.gradient}
      >
        <Icon glyph={isRunning ? 'stop' : 'play'} size="lg" />
      </LinearGradient>
    </SpringButton>
  );
}

const styles = StyleSheet.create({
  button: { ...createHaloStyle(palette.accent, space.md), borderRadius: radii.round },
  disc: { aspectRatio: 1, marginHorizontal: space.xxs, marginTop: space.sm },
  pill: { height: sizes.touchTarget, marginTop: space.xs },
  gradient: { alignItems: 'center', borderRadius: radii.round, flex: 1, justifyContent: 'center' },
});
