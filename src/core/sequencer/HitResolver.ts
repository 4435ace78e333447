import { applyChannelOffset } from '@/core/channels';
import { NOTE_TYPES } from '@/core/geometry/trigger';
import {
  isPitchInRange,
  type PitchTable,
  resolvePitches,
  transposeByOctaves,
} from '@/core/pitch/pitchTable';
import { pickRandom, type RandomSource } from '@/core/random';
import type { Settings } from '@/core/settings';

import type { SequencerEvents } from './events';
import { computeVelocity, type Hit, isRestartHit } from './hits';
import type { Wave } from './Wave';

/** Turns hits into notes, flips and restarts for one input of the sequencer. */
export class HitResolver {
  /** The triggers whose `muted` is now the inverse of its value in the input. */
  readonly flippedTriggerIds = new Set<string>();
  private readonly pitches: readonly number[];

  constructor(
    pitchTable: PitchTable,
    private readonly settings: Pick<Settings, 'channelOffset' | 'ignoreT'>,
    private readonly random: RandomSource
  ) {
    this.pitches = resolvePitches(pitchTable);
  }

  /** Appends the effects of `hits` to `events`, and returns the waves that a T restarts. */
  resolveHits(hits: readonly Hit[], events: SequencerEvents): Set<Wave> {
    const restartingWaves = new Set<Wave>();
    for (const hit of hits) {
      const { timeMs, wave, trigger } = hit;
      const { id: playheadId, channelOpts, lengthOpts } = wave.playhead;
      const velocity = computeVelocity(hit.distance, wave.active.reach);
      wave.hitTriggerIds.add(trigger.id);

      if (isRestartHit(hit, this.settings.ignoreT)) {
        restartingWaves.add(wave);
        events.controlHits.push({ timeMs, playheadId, trigger, velocity });
      }
      if (trigger.type === 'T') continue;

      const channelOption = pickRandom(channelOpts, this.random);
      const isFlipped = this.flippedTriggerIds.has(trigger.id);
      const isMuted = trigger.muted !== isFlipped;
      if (channelOption === 'flip') {
        if (isFlipped) this.flippedTriggerIds.delete(trigger.id);
        else this.flippedTriggerIds.add(trigger.id);
        events.controlHits.push({ timeMs, playheadId, trigger, velocity });
      } else if (channelOption !== 'mute' && !isMuted) {
        const typePitch = this.pitches[NOTE_TYPES.indexOf(trigger.type)];
        const pitch = transposeByOctaves(typePitch, wave.active.octave);
        const channel = applyChannelOffset(channelOption, this.settings.channelOffset);
        const lengthBeats = trigger.lengthBeats * pickRandom(lengthOpts, this.random);
        const notes = isPitchInRange(pitch) ? events.notes : events.outOfRangeNotes;
        notes.push({ timeMs, playheadId, trigger, velocity, channel, pitch, lengthBeats });
      }
    }
    return restartingWaves;
  }
}
