import { type ReactElement, useEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Range } from '@/core/math';
import type { EditOptions } from '@/stores/historyStore';
import { surfaces } from '@/theme/surfaces';
import { palette, space } from '@/theme/tokens';

import { AppText, type TextVariant } from './AppText';
import { IconButton } from './IconButton';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 80;

/** `options.isContinuation` is true for each repeat of a held button. */
type StepHandler = (delta: number, options: EditOptions) => void;

interface StepButtonProps {
  name: string;
  delta: 1 | -1;
  isDisabled: boolean;
  onStep: StepHandler;
}

interface StepperProps {
  /** Completes the buttons' labels, as in "Increase BPM". */
  name: string;
  value: number;
  range: Range;
  valueText: string;
  valueVariant: TextVariant;
  caption: string;
  style?: StyleProp<ViewStyle>;
  /** A held button keeps calling the same handler, so it must read the current value itself. */
  onStep: StepHandler;
}

function StepButton({ name, delta, isDisabled, onStep }: StepButtonProps): ReactElement {
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);

  function startRepeating(): void {
    onStep(delta, { isContinuation: false });
    const repeatStep = (): void => onStep(delta, { isContinuation: true });
    repeatTimer.current = setInterval(repeatStep, REPEAT_INTERVAL_MS);
  }

  // A button that becomes disabled or unmounts while held receives no press-out.
  useEffect(() => () => clearInterval(repeatTimer.current), [isDisabled]);

  return (
    <IconButton
      isFilled
      glyph={delta > 0 ? 'plus' : 'minus'}
      aria-label={`${delta > 0 ? 'Increase' : 'Decrease'} ${name}`}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep(delta, { isContinuation: false })}
      onLongPress={startRepeating}
      onPressOut={() => clearInterval(repeatTimer.current)}
    />
  );
}

export function Stepper({
  name,
  value,
  range,
  valueText,
  valueVariant,
  caption,
  style,
  onStep,
}: StepperProps): ReactElement {
  return (
    <View style={[surfaces.card, styles.stepper, style]}>
      <StepButton name={name} delta={-1} isDisabled={value <= range.min} onStep={onStep} />
      <View accessible aria-live="polite" style={styles.readout}>
        <AppText variant={valueVariant} numberOfLines={1} adjustsFontSizeToFit>
          {valueText}
        </AppText>
        <AppText variant="caption" color={palette.textSecondary} isCentered>
          {caption}
        </AppText>
      </View>
      <StepButton name={name} delta={1} isDisabled={value >= range.max} onStep={onStep} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', flexDirection: 'row', gap: space.xs, padding: space.ms },
  readout: { alignItems: 'center', flex: 1 },
});
