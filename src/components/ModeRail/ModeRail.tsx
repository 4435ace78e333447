import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { MODE_TABLE, RAIL_GROUPS } from '@/components/modeTable';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { selectIsConnected, useOutputStore } from '@/midi/outputStore';
import { type Mode, setMode, useEditorStore } from '@/stores/editorStore';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { palette, sizes, space } from '@/theme/tokens';

import { RailButton } from './RailButton';
import { RunButton } from './RunButton';

interface ModeButtonProps {
  mode: Mode;
}

function ModeButton({ mode }: ModeButtonProps): ReactElement {
  const isActive = useEditorStore((state) => state.mode === mode);
  const isErasing = useEditorStore((state) => mode === 'write' && state.mode === 'erase');
  const hasWarning = useOutputStore((state) => mode === 'midi' && !selectIsConnected(state));
  const { label, glyph } = MODE_TABLE[isErasing ? 'erase' : mode];
  return (
    <RailButton
      label={label}
      glyph={glyph}
      tone={isErasing ? 'warning' : 'accent'}
      isActive={isActive || isErasing}
      warning={hasWarning ? 'No output is selected' : undefined}
      onPress={() => setMode(mode === 'write' && isActive ? 'erase' : mode)}
    />
  );
}

function SnapButton(): ReactElement {
  const gridSnap = usePreferencesStore((state) => state.gridSnap);
  return (
    <RailButton
      label="Snap"
      glyph="grid"
      tone="neutral"
      isActive={gridSnap}
      onPress={() => updatePreferences({ gridSnap: !gridSnap })}
    />
  );
}

function SingleColumn(): ReactElement {
  return (
    <>
      {RAIL_GROUPS.map((modes, groupIndex) => (
        <Fragment key={modes[0]}>
          {groupIndex > 0 && <View style={styles.divider} />}
          {modes.map((mode) => (
            <ModeButton key={mode} mode={mode} />
          ))}
        </Fragment>
      ))}
      <View style={styles.snap}>
        <SnapButton />
      </View>
    </>
  );
}

function TwoColumns(): ReactElement {
  return (
    <Grid isFilling columnCount={2} gap={space.xxs}>
      {RAIL_GROUPS.flat().map((mode) => (
        <ModeButton key={mode} mode={mode} />
      ))}
      <SnapButton />
    </Grid>
  );
}

export const ModeRail = memo(function ModeRail(): ReactElement {
  const { isShort, railWidth } = useScreenLayout();
  return (
    <View style={[styles.rail, isShort && styles.shortRail, { width: railWidth - sizes.border }]}>
      {isShort ? <TwoColumns /> : <SingleColumn />}
      <RunButton />
    </View>
  );
});

const styles = StyleSheet.create({
  rail: { flex: 1, paddingHorizontal: space.grid, paddingVertical: space.ms },
  shortRail: { paddingHorizontal: space.xs, paddingVertical: space.grid },
  divider: {
    alignSelf: 'center',
    backgroundColor: palette.border,
    height: sizes.border,
    marginVertical: space.xs,
    width: space.xl,
  },
  snap: { flexDirection: 'row', height: sizes.button + space.xs, marginTop: 'auto' },
});
