import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { StatusDot } from '@/components/common/StatusDot';
import { usePlaybackAnimation } from '@/hooks/usePlaybackAnimation';
import { palette } from '@/theme/tokens';

interface ActivityLightProps {
  isConnected: boolean;
}

/** Green while an output is connected, and scales up with each note that it receives. */
export function ActivityLight({ isConnected }: ActivityLightProps): ReactElement {
  const { typeLevels } = usePlaybackAnimation();
  const level = useDerivedValue(() =>
    isConnected ? Math.max(0, ...Object.values(typeLevels.get())) : 0
  );
  const activityStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.5 * level.get() }] }));
  return (
    <Animated.View style={activityStyle}>
      <StatusDot color={isConnected ? palette.connected : palette.warning} />
    </Animated.View>
  );
}
