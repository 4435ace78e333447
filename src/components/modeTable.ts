import type { ComponentType } from 'react';

import type { Mode } from '@/stores/editorStore';

import type { IconGlyph } from './common/Icon';
import { beginEditTouch } from './Edit/beginEditTouch';
import { EditPanel } from './Edit/EditPanel';
import { MidiPanel } from './Midi/MidiPanel';
import { ModPanel } from './Mod/ModPanel';
import { ModSliderBank } from './Mod/ModSliderBank';
import { beginMuteTouch } from './Mute/beginMuteTouch';
import { MutePanel } from './Mute/MutePanel';
import { beginNoteTouch } from './Note/beginNoteTouch';
import { NotePanel } from './Note/NotePanel';
import { IntervalMatrix } from './Pitch/IntervalMatrix';
import { PitchPanel } from './Pitch/PitchPanel';
import { beginPlayTouch } from './Play/beginPlayTouch';
import { PlayPanel } from './Play/PlayPanel';
import { ErasePanel } from './Presets/ErasePanel';
import { ReadPanel } from './Presets/ReadPanel';
import { WritePanel } from './Presets/WritePanel';
import { RootPanel } from './Root/RootPanel';
import { RootPicker } from './Root/RootPicker';
import { beginSpinTouch } from './Spin/beginSpinTouch';
import { SpinPanel } from './Spin/SpinPanel';
import type { TimeplaneOptions } from './Timeplane/TimeplaneOverlay';

/** The center shows either the timeplane or an editor in its place. */
type Center =
  | ({ readonly kind: 'timeplane' } & TimeplaneOptions)
  | { readonly kind: 'editor'; readonly Editor: ComponentType };

interface ModeDefinition {
  readonly label: string;
  readonly glyph: IconGlyph;
  readonly center: Center;
  readonly Panel: ComponentType;
}

/** Drives the rail, the center and the panel. */
export const MODE_TABLE: Record<Mode, ModeDefinition> = {
  play: {
    label: 'PLAY',
    glyph: 'radar',
    center: {
      kind: 'timeplane',
      beginTouch: beginPlayTouch,
      emptyText: {
        title: 'Tap to place a playhead',
        detail:
          'Hold to make it loop. Then add notes in NOTE.\nIts wave plays every note it reaches.',
      },
    },
    Panel: PlayPanel,
  },
  note: {
    label: 'NOTE',
    glyph: 'music-note',
    center: {
      kind: 'timeplane',
      beginTouch: beginNoteTouch,
      emptyText: {
        title: 'Tap anywhere to place a note',
        detail: 'Then add a playhead in PLAY and press Run.\nIts wave plays every note it reaches.',
      },
    },
    Panel: NotePanel,
  },
  edit: {
    label: 'EDIT',
    glyph: 'cursor-move',
    center: {
      kind: 'timeplane',
      beginTouch: beginEditTouch,
      emptyText: {
        title: 'Nothing to edit yet',
        detail: 'Place notes in NOTE and playheads in PLAY.\nThen move and change them here.',
      },
    },
    Panel: EditPanel,
  },
  mute: {
    label: 'MUTE',
    glyph: 'volume-off',
    center: {
      kind: 'timeplane',
      beginTouch: beginMuteTouch,
      emptyText: {
        title: 'Nothing to mute yet',
        detail: 'Place some notes in NOTE.\nThen drop them in and out here as you play.',
      },
    },
    Panel: MutePanel,
  },
  root: {
    label: 'ROOT',
    glyph: 'piano',
    center: { kind: 'editor', Editor: RootPicker },
    Panel: RootPanel,
  },
  pitch: {
    label: 'PITCH',
    glyph: 'stairs-up',
    center: { kind: 'editor', Editor: IntervalMatrix },
    Panel: PitchPanel,
  },
  spin: {
    label: 'SPIN',
    glyph: 'rotate-right',
    center: { kind: 'timeplane', beginTouch: beginSpinTouch, hasHandles: true },
    Panel: SpinPanel,
  },
  midi: { label: 'MIDI', glyph: 'midi-port', center: { kind: 'timeplane' }, Panel: MidiPanel },
  write: {
    label: 'WRITE',
    glyph: 'tray-arrow-down',
    center: { kind: 'timeplane' },
    Panel: WritePanel,
  },
  erase: { label: 'ERASE', glyph: 'eraser', center: { kind: 'timeplane' }, Panel: ErasePanel },
  read: { label: 'READ', glyph: 'tray-arrow-up', center: { kind: 'timeplane' }, Panel: ReadPanel },
  mod: {
    label: 'MOD',
    glyph: 'tune-vertical',
    center: { kind: 'editor', Editor: ModSliderBank },
    Panel: ModPanel,
  },
};

/** The rail's buttons, in groups. Erase has none: a second tap on WRITE enters it. */
export const RAIL_GROUPS: readonly (readonly Mode[])[] = [
  ['play', 'note', 'edit', 'mute'],
  ['root', 'pitch', 'spin'],
  ['midi', 'write', 'read', 'mod'],
];
