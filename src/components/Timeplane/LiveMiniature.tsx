import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaneSurface } from '@/components/common/PlaneSurface';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { radii, space } from '@/theme/tokens';

import { PlaneGuides } from './PlaneGuides';
import { TimeplaneCanvas } from './TimeplaneCanvas';

interface LiveMiniatureProps {
  isVisible: boolean;
}

/** A small view of the timeplane, for the modes whose editor takes the center. */
export function LiveMiniature({ isVisible }: LiveMiniatureProps): ReactElement {
  const { miniatureSize } = useScreenLayout();
  return (
    <View
      accessible
      role="img"
      aria-label="Live view of the timeplane"
      aria-hidden={!isVisible}
      style={[styles.miniature, !isVisible && styles.hidden]}
    >
      <PlaneSurface size={miniatureSize} borderRadius={radii.miniature}>
        <PlaneGuides size={miniatureSize} />
        <TimeplaneCanvas
          size={miniatureSize}
          cornerRadius={radii.miniature}
          variant="miniature"
          isVisible={isVisible}
        />
      </PlaneSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  miniature: { alignItems: 'center', pointerEvents: 'none' },
  hidden: { opacity: 0, position: 'absolute', right: space.md, top: 0 },
});
