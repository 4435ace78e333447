import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { TypeBadge } from '@/components/common/TypeBadge';
import { ExampleButton } from '@/components/Examples/ExampleButton';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { opacities, palette, space } from '@/theme/tokens';

export interface EmptyPlaneText {
  readonly title: string;
  readonly detail: string;
}

interface WaveIllustrationProps {
  isCompact: boolean;
}

/** At font scale 1, a smaller plane fits only the text and the button. */
const MIN_ILLUSTRATED_SIZE = 290;
const ILLUSTRATION_SIZES = { regular: 184, compact: 96 } as const;
const RINGS = [
  { radius: 30, opacity: 1 },
  { radius: 60, opacity: 0.65 },
  { radius: 90, opacity: 0.35 },
];

function WaveIllustration({ isCompact }: WaveIllustrationProps): ReactElement {
  const size = isCompact ? ILLUSTRATION_SIZES.compact : ILLUSTRATION_SIZES.regular;
  const badgeSize = isCompact ? 'sm' : 'md';
  return (
    <View style={{ height: size, marginBottom: isCompact ? 0 : space.lg, width: size }}>
      <Svg viewBox="-92 -92 184 184" width={size} height={size}>
        {RINGS.map(({ radius, opacity }) => (
          <Circle
            key={radius}
            r={radius}
            fill={palette.accentBright}
            fillOpacity={opacities.wash}
            stroke={palette.accentBright}
            strokeOpacity={opacity}
            strokeWidth={1.6}
          />
        ))}
        <Circle r={6} fill={palette.text} />
      </Svg>
      <View style={[styles.badgeAnchor, styles.nearBadge]}>
        <TypeBadge type="I" size={badgeSize} />
      </View>
      <View style={[styles.badgeAnchor, styles.farBadge]}>
        <TypeBadge type="V" size={badgeSize} />
      </View>
    </View>
  );
}

/** Only the example button takes touches; all others pass through to the plane. */
export function EmptyPlaneHint({ title, detail }: EmptyPlaneText): ReactElement {
  const { isPlaneCompact, planeSize } = useScreenLayout();
  const hasIllustration = planeSize / useWindowDimensions().fontScale >= MIN_ILLUSTRATED_SIZE;
  return (
    <>
      <View style={[styles.message, { gap: isPlaneCompact ? space.grid : space.ms }]}>
        {hasIllustration && <WaveIllustration isCompact={isPlaneCompact} />}
        <AppText variant={isPlaneCompact ? 'subtitle' : 'headline'} isCentered>
          {title}
        </AppText>
        <AppText
          variant={isPlaneCompact ? 'caption' : 'lead'}
          color={palette.textSecondary}
          isCentered
        >
          {detail}
        </AppText>
      </View>
      <View style={[styles.button, { bottom: isPlaneCompact ? space.md : space.xl + space.sm }]}>
        <ExampleButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: '17%',
    paddingHorizontal: space.ms,
    pointerEvents: 'none',
  },
  badgeAnchor: {
    alignItems: 'center',
    height: 0,
    justifyContent: 'center',
    position: 'absolute',
    width: 0,
  },
  nearBadge: { left: '78%', top: '33%' },
  farBadge: { left: '7%', top: '73%' },
  button: { alignSelf: 'center', position: 'absolute' },
});
