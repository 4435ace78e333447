import type { ReactElement } from 'react';

import { formatBeats } from '@/components/common/formatting';
import { ToggleSection } from '@/components/common/ToggleSection';
import { PlayheadFields } from '@/components/Play/PlayheadFields';
import { PLANE_DIAGONAL } from '@/core/geometry/plane';
import type { Playhead } from '@/core/geometry/playhead';
import { computeTravelBeats } from '@/core/sequencer/tempo';
import { deletePlayhead } from '@/stores/edits/deletionEdits';
import { updatePlayhead } from '@/stores/edits/playheadEdits';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { InspectorHeader } from './InspectorHeader';

interface PlayheadInspectorProps {
  playhead: Playhead;
}

function describeTravelTime({ reachOpts, dividerOpts }: Playhead, rate: number): string {
  const maxReach = Math.max(...reachOpts) * PLANE_DIAGONAL;
  const duration = formatBeats(computeTravelBeats(maxReach, rate, Math.max(...dividerOpts)));
  const isRandom = reachOpts.length > 1 || dividerOpts.length > 1;
  return `${isRandom ? 'Up to ' : ''}${duration} to full reach`;
}

export function PlayheadInspector({ playhead }: PlayheadInspectorProps): ReactElement {
  const rate = usePreferencesStore((state) => state.rate);
  const { id } = playhead;
  return (
    <>
      <InspectorHeader
        title="Playhead"
        hint={describeTravelTime(playhead, rate)}
        onDelete={() => deletePlayhead(id)}
      />
      <ToggleSection
        title="Loop"
        detail="Start again at full reach"
        isOn={playhead.looping}
        onChange={(looping) => updatePlayhead(id, { looping })}
      />
      <PlayheadFields options={playhead} onChange={(changes) => updatePlayhead(id, changes)} />
    </>
  );
}
