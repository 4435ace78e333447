import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { CHANNEL_COUNT, CHANNELS } from '@/core/channels';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { space } from '@/theme/tokens';

import { ModSlider } from './ModSlider';
import { useChannelsInUse } from './useChannelsInUse';

const ROW_COUNT = 2;

export function ModSliderBank(): ReactElement {
  const { planeSize, isPlaneCompact } = useScreenLayout();
  const channelsInUse = useChannelsInUse();
  const padding = isPlaneCompact ? space.grid : space.lg;
  const gap = isPlaneCompact ? space.xxs : space.sm;
  return (
    <View style={{ padding }}>
      <Grid columnCount={CHANNEL_COUNT / ROW_COUNT} gap={gap}>
        {CHANNELS.map((channel) => (
          <ModSlider
            key={channel}
            channel={channel}
            height={(planeSize - 2 * padding - gap) / ROW_COUNT}
            isCompact={isPlaneCompact}
            isInUse={channelsInUse.includes(channel)}
          />
        ))}
      </Grid>
    </View>
  );
}
