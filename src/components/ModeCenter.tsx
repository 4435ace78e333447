import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { Mode } from '@/stores/editorStore';

import { FadeInView } from './common/FadeInView';
import { PlaneSurface } from './common/PlaneSurface';
import { MODE_TABLE } from './modeTable';
import { PlaneGuides } from './Timeplane/PlaneGuides';
import { TimeplaneCanvas } from './Timeplane/TimeplaneCanvas';
import { TimeplaneOverlay } from './Timeplane/TimeplaneOverlay';

interface ModeCenterProps {
  mode: Mode;
}

export const ModeCenter = memo(function ModeCenter({ mode }: ModeCenterProps): ReactElement {
  const { planeSize, planeRadius, isPlaneCompact } = useScreenLayout();
  const { center } = MODE_TABLE[mode];
  const isTimeplane = center.kind === 'timeplane';
  return (
    <PlaneSurface size={planeSize} borderRadius={planeRadius}>
      {isTimeplane && <PlaneGuides size={planeSize} />}
      <TimeplaneCanvas
        size={planeSize}
        cornerRadius={planeRadius}
        variant={isPlaneCompact ? 'compact' : 'regular'}
        isVisible={isTimeplane}
        hasHandles={isTimeplane && center.hasHandles}
      />
      {isTimeplane ? (
        <TimeplaneOverlay {...center} />
      ) : (
        <FadeInView key={mode} style={StyleSheet.absoluteFill}>
          <center.Editor />
        </FadeInView>
      )}
    </PlaneSurface>
  );
});
