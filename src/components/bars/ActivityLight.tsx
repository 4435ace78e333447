import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { StatusDot } from '@/components/common/StatusDot';
import { usePlaybackAnimation } from '@/hooks/usePlaybackAnimation';
import { palette } from '@/theme/tokens';

interface ActivityLightProps {
  isConnected: boolean;
}

/** Green while an output is connected, and swells with each note that it receives. */
export function ActivityLight({ isConnected }: ActivityLightProps): ReactElement {
  const { typeLevels } = usePlaybackAnimation();
  const activityStyle = useAnimatedStyle(() => {
    const level = isConnected ? Math.max(0, ...Object.values(typeLevels.get())) : 0;
    return { opacity: 0.8 + 0.2 * level, transform: [{ scale: 1 + 0.45 * level }] };
  });
  return (
    <Animated.View style={activityStyle}>
      <StatusDot color={isConnected ? palette.connected : palette.warning} />
    </Animated.View>
  );
}
