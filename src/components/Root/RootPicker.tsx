import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { Stepper } from '@/components/common/Stepper';
import { createIntegerSequence } from '@/core/math';
import { getOctaveNumber } from '@/core/pitch/pitchNames';
import { isPitchInRange, PITCH_COUNT, SEMITONES_PER_OCTAVE } from '@/core/pitch/pitchTable';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTypePitches } from '@/hooks/useTypePitches';
import { transposeRoot } from '@/stores/edits/pitchEdits';
import { useSceneStore } from '@/stores/sceneStore';
import { surfaces } from '@/theme/surfaces';
import { space } from '@/theme/tokens';

import { RootKey } from './RootKey';

const ALL_PITCHES = createIntegerSequence(PITCH_COUNT);

/** One row per octave, the lowest at the bottom. */
function FullPicker({ root }: { root: number }): ReactElement {
  const typePitches = useTypePitches();
  return (
    <View style={styles.fullPicker}>
      <Grid isFilling isBottomUp columnCount={SEMITONES_PER_OCTAVE} gap={space.xs}>
        {ALL_PITCHES.map((pitch) => (
          <RootKey
            key={pitch}
            pitch={pitch}
            isRoot={pitch === root}
            markedType={typePitches.find((typePitch) => typePitch.pitch === pitch)?.type}
            textVariant="valueSmall"
          />
        ))}
      </Grid>
    </View>
  );
}

/** The twelve keys of the root's octave. A type marks its key in whichever octave it plays. */
function OctavePicker({ root }: { root: number }): ReactElement {
  const typePitches = useTypePitches();
  const pitchClass = root % SEMITONES_PER_OCTAVE;
  const octavePitches = createIntegerSequence(SEMITONES_PER_OCTAVE, root - pitchClass);
  const sameClassPitches = ALL_PITCHES.filter(
    (pitch) => pitch % SEMITONES_PER_OCTAVE === pitchClass
  );
  return (
    <View style={styles.octavePicker}>
      <Grid isFilling columnCount={4}>
        {octavePitches.filter(isPitchInRange).map((pitch) => (
          <RootKey
            key={pitch}
            pitch={pitch}
            isRoot={pitch === root}
            markedType={
              typePitches.find((other) => (other.pitch - pitch) % SEMITONES_PER_OCTAVE === 0)?.type
            }
            textVariant="valueMedium"
          />
        ))}
      </Grid>
      <Stepper
        name="octave"
        value={root}
        range={{ min: pitchClass, max: Math.max(...sameClassPitches) }}
        valueText={`${getOctaveNumber(root)}`}
        valueVariant="valueLarge"
        caption="Octave"
        style={surfaces.translucent}
        onStep={(delta, options) => transposeRoot(delta * SEMITONES_PER_OCTAVE, options)}
      />
    </View>
  );
}

export function RootPicker(): ReactElement {
  const root = useSceneStore((state) => state.pitch.root);
  const { isPlaneCompact } = useScreenLayout();
  return isPlaneCompact ? <OctavePicker root={root} /> : <FullPicker root={root} />;
}

const styles = StyleSheet.create({
  fullPicker: { flex: 1, padding: '3%' },
  octavePicker: { flex: 1, gap: space.grid, padding: space.ms },
});
