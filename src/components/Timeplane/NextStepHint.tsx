import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconGlyph } from '@/components/common/Icon';
import { useOutputStore } from '@/midi/outputStore';
import { type Mode, useEditorStore } from '@/stores/editorStore';
import { useSceneStore } from '@/stores/sceneStore';
import { useTransportStore } from '@/stores/transportStore';
import { applyOpacity } from '@/theme/colors';
import { surfaces } from '@/theme/surfaces';
import { opacities, palette, radii, space } from '@/theme/tokens';

interface Step {
  readonly glyph: IconGlyph;
  readonly text: string;
  /** Replaces `text` in the mode where the step is taken. */
  readonly textByMode?: Partial<Record<Mode, string>>;
}

const ADD_TRIGGER_STEP: Step = {
  glyph: 'music-note',
  text: 'Next, add notes in NOTE',
  textByMode: { note: 'Tap the plane to place a note' },
};
const ADD_PLAYHEAD_STEP: Step = {
  glyph: 'radar',
  text: 'Next, add a playhead in PLAY',
  textByMode: { play: 'Tap for one wave, hold for a loop' },
};
const CHOOSE_OUTPUT_STEP: Step = {
  glyph: 'midi-port',
  text: 'Next, choose an output in MIDI',
  textByMode: { midi: 'Choose where the notes go' },
};
const PRESS_RUN_STEP: Step = { glyph: 'play', text: 'Press Run to start the waves' };

function useNextStep(): Step | null {
  const hasTriggers = useSceneStore((state) => state.triggers.length > 0);
  const hasPlayheads = useSceneStore((state) => state.playheads.length > 0);
  const connectionStatus = useOutputStore((state) => state.connection.status);
  const hasRunScene = useTransportStore((state) => state.hasRunScene);

  if (!hasTriggers) return ADD_TRIGGER_STEP;
  if (!hasPlayheads) return ADD_PLAYHEAD_STEP;
  if (hasRunScene || connectionStatus === 'connecting') return null;
  return connectionStatus === 'connected' ? PRESS_RUN_STEP : CHOOSE_OUTPUT_STEP;
}

/** One line that leads from the first object to the first note. Touches pass through it. */
export function NextStepHint(): ReactElement | null {
  const mode = useEditorStore((state) => state.mode);
  const step = useNextStep();
  if (!step) return null;
  return (
    <View aria-live="polite" style={[surfaces.translucent, styles.hint]}>
      <Icon glyph={step.glyph} size="sm" color={palette.wave} />
      <AppText variant="option" color={palette.textSoft} style={styles.text}>
        {step.textByMode?.[mode] ?? step.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignItems: 'center',
    backgroundColor: applyOpacity(palette.background, opacities.backdrop),
    borderRadius: radii.surface,
    flexDirection: 'row',
    gap: space.sm,
    left: space.ms,
    maxWidth: '92%',
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    pointerEvents: 'none',
    position: 'absolute',
    top: space.ms,
  },
  text: { flexShrink: 1 },
});
