import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { HistoryButtons } from '@/components/common/HistoryButtons';
import { LogoMark } from '@/components/common/LogoMark';
import { SpringButton } from '@/components/common/SpringButton';
import { type Connection, useOutputStore } from '@/midi/outputStore';
import { setMode } from '@/stores/editorStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { TOP_BAR_HEIGHT } from '@/theme/screenLayout';
import { surfaces } from '@/theme/surfaces';
import { badgeSizes, palette, radii, sizes, space } from '@/theme/tokens';

import { ActivityLight } from './ActivityLight';

function formatConnection(connection: Connection): string {
  if (connection.status === 'connected') return connection.output.name;
  return connection.status === 'connecting' ? 'Connecting…' : 'No output';
}

function TempoPill(): ReactElement {
  const bpm = usePreferencesStore((state) => state.bpm);
  return (
    <SpringButton
      aria-label={`${bpm} BPM`}
      accessibilityHint="Opens the clock settings"
      style={styles.pillButton}
      onPress={() => setMode('edit')}
    >
      <View style={[surfaces.card, styles.pill]}>
        <AppText variant="value">{bpm}</AppText>
        <AppText variant="option" color={palette.textSecondary}>
          BPM
        </AppText>
      </View>
    </SpringButton>
  );
}

function OutputPill(): ReactElement {
  const connection = useOutputStore((state) => state.connection);
  const text = formatConnection(connection);
  return (
    <SpringButton
      aria-label={connection.status === 'connected' ? `Sending to ${text}` : text}
      accessibilityHint="Opens the output list"
      style={[styles.pillButton, styles.shrinking]}
      onPress={() => setMode('midi')}
    >
      <View style={[surfaces.card, styles.pill]}>
        <ActivityLight isConnected={connection.status === 'connected'} />
        <AppText
          variant="option"
          color={palette.textSecondary}
          numberOfLines={1}
          style={styles.shrinking}
        >
          {text}
        </AppText>
      </View>
    </SpringButton>
  );
}

export const TopBar = memo(function TopBar(): ReactElement {
  return (
    <View style={styles.bar}>
      <LogoMark size={badgeSizes.md} />
      <AppText variant="title" style={styles.name}>
        Isochron
      </AppText>
      <TempoPill />
      <OutputPill />
      <HistoryButtons />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: space.sm, height: TOP_BAR_HEIGHT },
  name: { flexGrow: 1, flexShrink: 0 },
  pillButton: { justifyContent: 'center', minHeight: sizes.touchTarget },
  pill: {
    alignItems: 'center',
    borderRadius: radii.round,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: space.xl,
    paddingHorizontal: space.ms,
  },
  shrinking: { flexShrink: 1 },
});
