import type { ReactElement } from 'react';

import { ChipSection } from '@/components/common/ChipSection';
import { PanelHeader } from '@/components/common/PanelHeader';
import { ToggleSection } from '@/components/common/ToggleSection';
import { createIntegerSequence } from '@/core/math';
import { getScaleSteps, SCALE_DEGREE_COUNT, SCALE_PATTERNS } from '@/core/pitch/scales';
import { updatePitchTable } from '@/stores/edits/pitchEdits';
import { useSceneStore } from '@/stores/sceneStore';

import { PATTERN_NAMES, SCALE_MODE_NAMES } from './scaleNames';

const SCALE_DEGREES = createIntegerSequence(SCALE_DEGREE_COUNT);

export function PitchPanel(): ReactElement {
  const isScaleMode = useSceneStore((state) => state.pitch.scaleMode);
  const pattern = useSceneStore((state) => state.pitch.scalePattern);
  const degree = useSceneStore((state) => state.pitch.scaleDegree);
  return (
    <>
      <PanelHeader title="Pitch" hint="Each type is an interval above the one before." />
      <ToggleSection
        title="Scale mode"
        detail="Count scale steps, not semitones"
        isOn={isScaleMode}
        onChange={(scaleMode) => updatePitchTable({ scaleMode })}
      />
      <ChipSection
        label="Pattern"
        annotation={isScaleMode ? undefined : 'applies in scale mode'}
        variant="option"
        columnCount={2}
        options={SCALE_PATTERNS}
        formatOption={(option) => PATTERN_NAMES[option]}
        isSelected={(option) => option === pattern}
        onPress={(scalePattern) => updatePitchTable({ scalePattern })}
      />
      <ChipSection
        label="Mode"
        annotation={`${SCALE_MODE_NAMES[pattern][degree]} · ${getScaleSteps(pattern, degree).join(' ')}`}
        options={SCALE_DEGREES}
        formatOption={(option) => `${option + 1}`}
        isSelected={(option) => option === degree}
        onPress={(scaleDegree) => updatePitchTable({ scaleDegree })}
      />
    </>
  );
}
