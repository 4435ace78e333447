import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { formatSigned } from '@/components/common/formatting';
import { Icon } from '@/components/common/Icon';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { TypePitch } from '@/hooks/useTypePitches';
import { palette, space } from '@/theme/tokens';

function describeRangeWarning(outOfRangeOctave: number): string {
  if (outOfRangeOctave === 0) return 'too high';
  const direction = outOfRangeOctave > 0 ? 'high' : 'low';
  return `too ${direction} at octave ${formatSigned(outOfRangeOctave)}`;
}

export function PitchReadout({
  type,
  pitch,
  pitchName,
  outOfRangeOctave,
}: TypePitch): ReactElement {
  const { isPlaneCompact } = useScreenLayout();
  const warning = outOfRangeOctave === null ? null : describeRangeWarning(outOfRangeOctave);
  const description = [pitchName, pitch, warning].filter((part) => part !== null).join(', ');
  // A compact row is too short for scaled text.
  const allowFontScaling = !isPlaneCompact;
  return (
    <View accessible aria-label={`Type ${type} note: ${description}`} style={styles.readout}>
      {pitchName ? (
        <AppText
          variant={isPlaneCompact ? 'value' : 'valueLarge'}
          allowFontScaling={allowFontScaling}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {pitchName}
        </AppText>
      ) : (
        <Icon glyph="alert" size={isPlaneCompact ? 'sm' : 'lg'} color={palette.warning} />
      )}
      <View style={styles.detail}>
        {pitchName && warning && isPlaneCompact && (
          <Icon glyph="alert" size="xs" color={palette.warning} />
        )}
        <AppText
          variant="caption"
          color={warning ? palette.warning : palette.textSecondary}
          allowFontScaling={allowFontScaling}
          style={styles.detailText}
        >
          {warning && !isPlaneCompact ? `${pitch} · ${warning}` : pitch}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'flex-end' },
  detail: { alignItems: 'center', flexDirection: 'row', gap: space.xxs },
  detailText: { flexShrink: 1, textAlign: 'right' },
});
