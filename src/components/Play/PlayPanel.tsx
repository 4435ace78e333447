import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { PanelHeader } from '@/components/common/PanelHeader';
import { Section } from '@/components/common/Section';
import { MAX_PLAYHEAD_COUNT } from '@/core/geometry/playhead';
import { clearFinishedPlayheads } from '@/stores/edits/deletionEdits';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { useSceneStore } from '@/stores/sceneStore';
import { isFinishedOneShot, useTransportStore } from '@/stores/transportStore';

import { PlayheadFields } from './PlayheadFields';
import { RateSection } from './RateSection';

function PlayHeader(): ReactElement {
  const playheadCount = useSceneStore((state) => state.playheads.length);
  return (
    <PanelHeader
      title="Playheads"
      hint="Tap the plane to place one. Hold to make it loop."
      trailing={`${playheadCount} / ${MAX_PLAYHEAD_COUNT}`}
    />
  );
}

function ClearFinishedSection(): ReactElement | null {
  const finishedIds = useTransportStore((state) => state.finishedPlayheadIds);
  const hasFinished = useSceneStore((state) =>
    state.playheads.some((playhead) => isFinishedOneShot(playhead, finishedIds))
  );
  if (!hasFinished) return null;
  return (
    <Section isAtBottom>
      <ActionButton label="Clear finished" glyph="broom" onPress={clearFinishedPlayheads} />
    </Section>
  );
}

export function PlayPanel(): ReactElement {
  const options = usePreferencesStore((state) => state.currentPlayheadOptions);
  return (
    <>
      <PlayHeader />
      <PlayheadFields
        options={options}
        onChange={(changes) =>
          updatePreferences({ currentPlayheadOptions: { ...options, ...changes } })
        }
      >
        <RateSection />
      </PlayheadFields>
      <ClearFinishedSection />
    </>
  );
}
