import { useMemo } from 'react';

import { NOTE_TYPES, type NoteType } from '@/core/geometry/trigger';
import { formatPitch } from '@/core/pitch/pitchNames';
import { findOutOfRangeOctave, isPitchInRange, resolvePitches } from '@/core/pitch/pitchTable';
import { useSceneStore } from '@/stores/sceneStore';

export interface TypePitch {
  readonly type: NoteType;
  readonly pitch: number;
  /** Null if `pitch` is out of range. */
  readonly pitchName: string | null;
  /** 0 if `pitch` is out of range, else a placed playhead's octave that makes it so, else null. */
  readonly outOfRangeOctave: number | null;
}

/** Returns the pitch of each of the types I-VII. */
export function useTypePitches(): readonly TypePitch[] {
  const pitchTable = useSceneStore((state) => state.pitch);
  const playheads = useSceneStore((state) => state.playheads);

  return useMemo(() => {
    const octaves = playheads.flatMap((playhead) => playhead.octaveOpts);
    return resolvePitches(pitchTable).map((pitch, typeIndex) => ({
      type: NOTE_TYPES[typeIndex],
      pitch,
      pitchName: isPitchInRange(pitch) ? formatPitch(pitch) : null,
      outOfRangeOctave: findOutOfRangeOctave(pitch, octaves),
    }));
  }, [pitchTable, playheads]);
}
