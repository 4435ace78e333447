import type { ReactElement } from 'react';

import { useSceneStore } from '@/stores/sceneStore';

import { EmptyPlaneHint, type EmptyPlaneText } from './EmptyPlaneHint';
import { NextStepHint } from './NextStepHint';
import type { BeginTouch } from './touch/touchHandlers';
import { TouchSurface } from './TouchSurface';

/** How one mode uses the timeplane. */
export interface TimeplaneOptions {
  readonly beginTouch?: BeginTouch;
  readonly emptyText?: EmptyPlaneText;
  readonly hasHandles?: boolean;
}

const ignoreTouch: BeginTouch = () => ({});

const DEFAULT_EMPTY_TEXT: EmptyPlaneText = {
  title: 'The plane is empty',
  detail: 'Place notes in NOTE and a playhead in PLAY.\nIts wave plays every note it reaches.',
};

/** The touch surface and the hints that lie over the canvas. */
export function TimeplaneOverlay({
  beginTouch = ignoreTouch,
  emptyText = DEFAULT_EMPTY_TEXT,
}: TimeplaneOptions): ReactElement {
  const isEmpty = useSceneStore((state) => state.triggers.length + state.playheads.length === 0);
  return (
    <>
      <TouchSurface beginTouch={beginTouch} />
      {isEmpty ? <EmptyPlaneHint {...emptyText} /> : <NextStepHint />}
    </>
  );
}
