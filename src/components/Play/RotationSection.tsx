import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionChip } from '@/components/common/OptionChip';
import { Section } from '@/components/common/Section';
import {
  type PlayheadOptions,
  ROTATE_ANGLES_DEG,
  ROTATE_TARGETS,
  type RotateTarget,
} from '@/core/geometry/playhead';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { space } from '@/theme/tokens';

const TARGET_LABELS: Record<RotateTarget, string> = { A: 'A', AB: 'A+B' };

interface RotationSectionProps {
  options: PlayheadOptions;
  onChange: (changes: Partial<PlayheadOptions>) => void;
}

export function RotationSection({ options, onChange }: RotationSectionProps): ReactElement {
  const { isPanelNarrow } = useScreenLayout();
  const variant = isPanelNarrow ? 'valueSmall' : 'value';
  return (
    <Section label="Rotate each loop">
      <View style={[styles.row, { gap: isPanelNarrow ? space.xs : space.grid }]}>
        {ROTATE_ANGLES_DEG.map((angleDeg) => (
          <OptionChip
            key={angleDeg}
            role="checkbox"
            label={`${angleDeg}°`}
            accessibilityLabel={`Rotate ${angleDeg}°`}
            variant={variant}
            isSelected={options.rotateAngle === angleDeg}
            onPress={() =>
              onChange({ rotateAngle: options.rotateAngle === angleDeg ? null : angleDeg })
            }
          />
        ))}
        <View />
        {ROTATE_TARGETS.map((rotateTarget) => (
          <OptionChip
            key={rotateTarget}
            role="radio"
            label={TARGET_LABELS[rotateTarget]}
            accessibilityLabel={`Rotate layer ${TARGET_LABELS[rotateTarget]}`}
            variant={variant}
            isSelected={options.rotateTarget === rotateTarget}
            onPress={() => onChange({ rotateTarget })}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
