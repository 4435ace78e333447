import type { RandomSource } from '@/core/random';
import { ConnectedPort } from '@/midi/ConnectedPort';
import type { MidiOutput } from '@/midi/MidiOutput';
import { OutputSelector } from '@/midi/OutputSelector';

import type { Clock } from './Clock';
import { DisplayTimeline } from './DisplayTimeline';
import { ModWheelSender } from './ModWheelSender';
import { Scheduler } from './Scheduler';

interface EngineOptions {
  readonly midiOutput: MidiOutput;
  readonly clock: Clock;
  readonly random: RandomSource;
}

/** Everything between the stores and the MIDI output. */
export interface Engine {
  readonly midiOutput: MidiOutput;
  readonly clock: Clock;
  readonly scheduler: Scheduler;
  readonly timeline: DisplayTimeline;
  readonly outputSelector: OutputSelector;
  dispose(): void;
}

/** Call after the stores have loaded. Playback is stopped, and nothing is sent. */
export function startEngine({ midiOutput, clock, random }: EngineOptions): Engine {
  const port = new ConnectedPort(midiOutput);
  const timeline = new DisplayTimeline(clock);
  const scheduler = new Scheduler({ clock, random, port, timeline });
  const outputSelector = new OutputSelector(midiOutput, scheduler);

  const unsubscribeFromLayers = timeline.observeLayerStore();
  const unsubscribeFromModValues = new ModWheelSender(port, clock).observeModValues();
  outputSelector.start();

  function dispose(): void {
    scheduler.stopPlayback();
    outputSelector.stop();
    unsubscribeFromLayers();
    unsubscribeFromModValues();
  }
  return { midiOutput, clock, scheduler, timeline, outputSelector, dispose };
}
