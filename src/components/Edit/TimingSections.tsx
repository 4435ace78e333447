import type { ReactElement } from 'react';

import { ChipSection } from '@/components/common/ChipSection';
import { formatBeats, formatNoteLength } from '@/components/common/formatting';
import { SectionStack } from '@/components/common/SectionStack';
import { computeTravelBeats } from '@/core/sequencer/tempo';
import {
  BEATS_PER_BAR,
  CYCLE_SYNC_OPTIONS_BEATS,
  GRID_SIZES,
  QUANTIZE_OPTIONS_BEATS,
} from '@/core/settings';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

function formatCycleSync(beats: number | null): string {
  if (beats === null) return 'Off';
  return beats === BEATS_PER_BAR ? 'Bar' : 'Beat';
}

export function TimingSections(): ReactElement {
  const rate = usePreferencesStore((state) => state.rate);
  const gridSize = usePreferencesStore((state) => state.gridSize);
  const quantizeBeats = usePreferencesStore((state) => state.quantizeBeats);
  const cycleSyncBeats = usePreferencesStore((state) => state.cycleSyncBeats);
  return (
    <SectionStack>
      <ChipSection
        label="Grid"
        annotation={`one cell = ${formatBeats(computeTravelBeats(1 / gridSize, rate, 1))}`}
        options={GRID_SIZES}
        formatOption={(option) => `${option} × ${option}`}
        isSelected={(option) => option === gridSize}
        onPress={(option) => updatePreferences({ gridSize: option })}
      />
      <ChipSection
        label="Quantize notes"
        options={QUANTIZE_OPTIONS_BEATS}
        formatOption={(option) => (option === null ? 'Off' : formatNoteLength(option))}
        isSelected={(option) => option === quantizeBeats}
        onPress={(option) => updatePreferences({ quantizeBeats: option })}
      />
      <ChipSection
        label="Start waves on"
        variant="option"
        options={CYCLE_SYNC_OPTIONS_BEATS}
        formatOption={formatCycleSync}
        isSelected={(option) => option === cycleSyncBeats}
        onPress={(option) => updatePreferences({ cycleSyncBeats: option })}
      />
    </SectionStack>
  );
}
