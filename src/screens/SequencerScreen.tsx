import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoteStrip } from '@/components/bars/NoteStrip';
import { TopBar } from '@/components/bars/TopBar';
import { ExamplePicker } from '@/components/Examples/ExamplePicker';
import { ModeCenter } from '@/components/ModeCenter';
import { ModePanel } from '@/components/ModePanel';
import { ModeRail } from '@/components/ModeRail/ModeRail';
import { MODE_TABLE } from '@/components/modeTable';
import { SmallScreenNotice } from '@/components/notices/SmallScreenNotice';
import { ToastHost } from '@/components/notices/ToastHost';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useEditorStore } from '@/stores/editorStore';
import { applyOpacity } from '@/theme/colors';
import { gradientStops, opacities, palette, sizes } from '@/theme/tokens';

/** Backgrounds extend under the safe area's insets; content stays inside them. */
export function SequencerScreen(): ReactElement {
  const { isStacked, hasBars, planeSize, planeMargin, panelWidth } = useScreenLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  // Deferred, so that React can yield to the scheduler's timer while it renders a mode's views.
  const mode = useDeferredValue(useEditorStore((state) => state.mode));

  const verticalInsets = { paddingBottom: bottom, paddingTop: top };
  const centerStyle = isStacked
    ? { paddingRight: right, paddingTop: top }
    : [styles.filling, verticalInsets];
  const panelStyle = isStacked
    ? [styles.stackedPanel, { paddingBottom: bottom }]
    : [styles.sidePanel, verticalInsets, { width: panelWidth + right }];

  return (
    <LinearGradient
      colors={gradientStops.screen}
      start={[0.1, 0]}
      end={[0.5, 1]}
      style={styles.row}
    >
      <View style={[styles.rail, verticalInsets, { paddingLeft: left }]}>
        <ModeRail />
      </View>
      <View style={isStacked ? styles.filling : styles.row}>
        <View style={[styles.center, centerStyle]}>
          <View style={{ paddingVertical: hasBars ? 0 : planeMargin, width: planeSize }}>
            {hasBars && <TopBar />}
            <View style={styles.plane}>
              <ModeCenter mode={mode} />
              <ToastHost isOverEditor={MODE_TABLE[mode].center.kind === 'editor'} />
            </View>
            {hasBars && <NoteStrip />}
          </View>
        </View>
        <View style={[styles.panel, panelStyle, { paddingRight: right }]}>
          <ModePanel mode={mode} />
        </View>
      </View>
      <ExamplePicker />
      <SmallScreenNotice />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  rail: {
    backgroundColor: palette.rail,
    borderColor: applyOpacity(palette.accent, opacities.tint),
    borderRightWidth: sizes.border,
  },
  center: { alignItems: 'center', justifyContent: 'center' },
  plane: { zIndex: 1 },
  panel: { backgroundColor: palette.panel, borderColor: palette.border },
  sidePanel: { borderLeftWidth: sizes.border },
  stackedPanel: { borderTopWidth: sizes.border, flex: 1 },
});
