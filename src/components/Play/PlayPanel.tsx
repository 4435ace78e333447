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

function useHasFinishedPlayhead(): boolean {
  const finishedIds = useTransportStore((state) => state.finishedPlayheadIds);
  return useSceneStore((state) =>
    state.playheads.some((playhead) => isFinishedOneShot(playhead, finishedIds))
  );
}

function PlayHeader(): ReactElement {
  const isRunning = useTransportStore((state) => state.isRunning);
  const canRestart = useHasFinishedPlayhead() && isRunning;
  const playheadCount = useSceneStore((state) => state.playheads.length);
  return (
    <PanelHeader
      title="Playheads"
      hint={
        canRestart
          ? 'Tap a grey one to replay it. Hold to add a loop.'
          : 'Tap the plane to place one. Hold to make it loop.'
      }
      trailing={`${playheadCount} / ${MAX_PLAYHEAD_COUNT}`}
    />
  );
}

function ClearFinishedSection(): ReactElement | null {
  const hasFinished = useHasFinishedPlayhead();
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
