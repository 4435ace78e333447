import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppDialog, DialogHeader } from '@/components/common/AppDialog';
import { DialogChoices } from '@/components/common/DialogChoices';
import { formatCount } from '@/components/common/formatting';
import { Icon, type IconGlyph } from '@/components/common/Icon';
import { PressableRow } from '@/components/common/ListRow';
import { formatPitch } from '@/core/pitch/pitchNames';
import type { Scene } from '@/core/scene';
import { loadScene, type LoadScope } from '@/stores/edits/loadScene';
import { surfaces } from '@/theme/surfaces';
import { palette } from '@/theme/tokens';

import { type SlotDialogProps, SlotPanel } from './SlotPanel';

interface ScopeChoice {
  readonly scope: LoadScope;
  readonly glyph: IconGlyph;
  readonly title: string;
  readonly detail: string;
}

const SCOPE_CHOICES: readonly ScopeChoice[] = [
  { scope: 'all', glyph: 'layers-outline', title: 'All', detail: 'Geometry and pitch' },
  {
    scope: 'pitch',
    glyph: 'stairs-up',
    title: 'Pitch only',
    detail: 'Root and pitch table. The plane stays as it is.',
  },
  {
    scope: 'geometry',
    glyph: 'shape-outline',
    title: 'Geometry only',
    detail: 'Triggers, playheads and spin. Pitch stays as it is.',
  },
];

function describeScene({ geometry, pitch }: Scene): string {
  return [
    formatCount(geometry.triggers.length, 'trigger'),
    formatCount(geometry.playheads.length, 'playhead'),
    `root ${formatPitch(pitch.root)}`,
  ].join(' · ');
}

function ReadDialog({ slot, onDismiss }: SlotDialogProps): ReactElement | null {
  if (slot.status !== 'saved') return null;
  const { preset } = slot;
  return (
    <AppDialog onDismiss={onDismiss}>
      <DialogHeader image={preset.geometry} title={preset.name} detail={describeScene(preset)} />
      <DialogChoices>
        {SCOPE_CHOICES.map(({ scope, glyph, title, detail }) => (
          <PressableRow
            key={scope}
            title={title}
            detail={detail}
            leading={<Icon glyph={glyph} color={palette.textSecondary} />}
            style={surfaces.raised}
            onPress={() => {
              loadScene(preset, scope);
              onDismiss();
            }}
          />
        ))}
      </DialogChoices>
      <ActionButton label="Cancel" onPress={onDismiss} />
    </AppDialog>
  );
}

export function ReadPanel(): ReactElement {
  return (
    <SlotPanel
      action="read"
      title="Read"
      hint="Tap a slot to load it."
      emptyHint="No presets yet. Save one in WRITE."
      Dialog={ReadDialog}
    />
  );
}
