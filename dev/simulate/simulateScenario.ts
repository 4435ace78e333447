import {
  startVirtualEngine,
  type VirtualEngine,
  type VirtualEngineOptions,
} from '../startVirtualEngine';

export interface Scenario extends Omit<VirtualEngineOptions, 'random'> {
  readonly durationMs: number;
  /** The virtual clock cycles through these intervals between ticks. */
  readonly tickIntervalsMs: readonly number[];
}

function validateTiming({ durationMs, tickIntervalsMs }: Scenario): void {
  if (!Number.isFinite(durationMs) || durationMs < 0) {
    throw new RangeError(`durationMs must be a number of 0 or more, received ${durationMs}`);
  }
  const areIntervalsValid =
    Array.isArray(tickIntervalsMs) &&
    tickIntervalsMs.every((intervalMs) => Number.isFinite(intervalMs) && intervalMs >= 0) &&
    tickIntervalsMs.some((intervalMs) => intervalMs > 0);
  if (!areIntervalsValid) {
    throw new RangeError(
      `tickIntervalsMs must be an array of non-negative numbers with a positive sum, received ${JSON.stringify(tickIntervalsMs)}`
    );
  }
}

/** Advances the clock by `durationMs` and ticks by cycling through `tickIntervalsMs`. */
export function runTicks(
  { clock, scheduler }: VirtualEngine,
  tickIntervalsMs: readonly number[],
  durationMs: number
): void {
  const endMs = clock.getTimeMs() + durationMs;
  for (let tickIndex = 0; clock.getTimeMs() < endMs; tickIndex++) {
    const intervalMs = tickIntervalsMs[tickIndex % tickIntervalsMs.length];
    clock.jumpTo(Math.min(clock.getTimeMs() + intervalMs, endMs));
    scheduler.runTick();
  }
}

/** Runs `scenario` from time 0 and returns `[timestampMs, ...bytes]` for each message sent. */
export async function simulateScenario(scenario: Scenario): Promise<number[][]> {
  validateTiming(scenario);
  const { geometry, pitch, settings, durationMs, tickIntervalsMs } = scenario;
  const engine = await startVirtualEngine({ geometry, pitch, settings });
  const { scheduler, midiOutput } = engine;

  scheduler.startPlayback();
  runTicks(engine, tickIntervalsMs, durationMs);
  scheduler.stopPlayback();
  engine.dispose();

  return midiOutput.messages.map(({ timestampMs, bytes }) => [timestampMs, ...bytes]);
}
