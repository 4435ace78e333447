import type { ReactElement } from 'react';
import { Circle, Svg } from 'react-native-svg';

import { opacities, palette, typeColors } from '@/theme/tokens';

interface LogoMarkProps {
  size: number;
}

export function LogoMark({ size }: LogoMarkProps): ReactElement {
  return (
    <Svg viewBox="-13 -13 26 26" width={size} height={size} fill="none">
      <Circle r={11.5} stroke={palette.accent} strokeWidth={1.4} opacity={opacities.backdrop} />
      <Circle r={6.8} stroke={palette.accentBright} strokeWidth={1.9} />
      <Circle r={2.6} fill={palette.text} />
      <Circle cx={8.1} cy={-8.1} r={3.1} fill={typeColors.II} />
    </Svg>
  );
}
