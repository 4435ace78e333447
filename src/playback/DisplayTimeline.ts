import { mapLayers, type PerLayer } from '@/core/geometry/layer';
import { type LinearMotion, ZERO_MOTION } from '@/core/linearMotion';
import type { HitEvent, LayerKeyframe, WaveKeyframe } from '@/core/sequencer/events';
import { useLayerStore } from '@/stores/layerStore';
import { useSceneStore } from '@/stores/sceneStore';
import { useTransportStore } from '@/stores/transportStore';

import type { Clock } from './Clock';
import type { Flash } from './flashes';
import { appendKeyframe, getDisplayedAnglesDeg, type KeyframeTracks } from './keyframes';

interface TimelineListener {
  onTracks(tracks: KeyframeTracks): void;
  onFlashes(newFlashes: readonly Flash[]): void;
}

/**
 * Collects the timestamped keyframes and flashes from which the UI thread draws the audible time,
 * which trails the scheduler's horizon. All times are on the `Clock`.
 */
export class DisplayTimeline {
  private tracks: KeyframeTracks = { layers: mapLayers(() => [ZERO_MOTION]), waves: {} };
  private publishedTracks = this.tracks;
  /** By trigger id: one flash per trigger and tick bounds the cost of the densest scenes. */
  private readonly pendingFlashes = new Map<string, Flash>();
  private readonly listeners = new Set<TimelineListener>();

  constructor(private readonly clock: Clock) {}

  getTracks(): KeyframeTracks {
    return this.publishedTracks;
  }

  /** Returns the layer angles that are on screen now. */
  getAnglesDeg(): PerLayer<number> {
    return getDisplayedAnglesDeg(this.publishedTracks, this.clock.getTimeMs());
  }

  subscribe(listener: TimelineListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Shows a stopped or dragged layer's stored angle without delay. Returns the unsubscriber. */
  observeLayerStore(): () => void {
    const showStoredAngles = (): void => {
      const { layers, isDragged } = useLayerStore.getState();
      const { isRunning } = useTransportStore.getState();
      for (const { layer, angleDeg } of layers) {
        if (isRunning && !isDragged[layer]) continue;
        const keyframe = { timeMs: this.clock.getTimeMs(), value: angleDeg, speedPerMs: 0 };
        this.tracks = { ...this.tracks, layers: { ...this.tracks.layers, [layer]: [keyframe] } };
      }
      this.publishChanges();
    };
    showStoredAngles();
    return useLayerStore.subscribe(showStoredAngles);
  }

  addLayerKeyframe(keyframe: LayerKeyframe): void {
    const { layers } = this.tracks;
    const nowMs = this.clock.getTimeMs();
    const track = appendKeyframe<LinearMotion>(layers[keyframe.layer], keyframe, nowMs);
    this.tracks = { ...this.tracks, layers: { ...layers, [keyframe.layer]: track } };
  }

  /** Also drops the tracks of deleted playheads. */
  addWaveKeyframes(keyframes: readonly WaveKeyframe[]): void {
    if (keyframes.length === 0) return;
    const { playheads } = useSceneStore.getState();
    const waves = Object.fromEntries(playheads.map(({ id }) => [id, this.tracks.waves[id]]));
    const nowMs = this.clock.getTimeMs();
    for (const keyframe of keyframes) {
      const { playheadId } = keyframe;
      waves[playheadId] = appendKeyframe(waves[playheadId] ?? [], keyframe, nowMs);
    }
    this.tracks = { ...this.tracks, waves };
  }

  addFlash(hit: HitEvent, timeMs: number, effect: 'note' | 'control'): void {
    const { trigger, playheadId, velocity } = hit;
    if (this.pendingFlashes.has(trigger.id)) return;
    const triggerId = trigger.id;
    const soundingType = effect === 'note' ? trigger.type : null;
    this.pendingFlashes.set(triggerId, { timeMs, triggerId, playheadId, velocity, soundingType });
  }

  /** Removes the waves, and halts each layer when it arrives at its stored angle at `haltMs`. */
  endRun(haltMs: number): void {
    for (const { layer, angleDeg } of useLayerStore.getState().layers) {
      this.addLayerKeyframe({ layer, timeMs: haltMs, value: angleDeg, speedPerMs: 0 });
    }
    this.tracks = { ...this.tracks, waves: {} };
    this.publishChanges();
  }

  publishChanges(): void {
    if (this.tracks !== this.publishedTracks) {
      this.publishedTracks = this.tracks;
      for (const listener of this.listeners) listener.onTracks(this.tracks);
    }
    if (this.pendingFlashes.size > 0) {
      const flashes = [...this.pendingFlashes.values()];
      this.pendingFlashes.clear();
      for (const listener of this.listeners) listener.onFlashes(flashes);
    }
  }
}
