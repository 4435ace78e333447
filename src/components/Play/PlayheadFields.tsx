import type { ReactElement, ReactNode } from 'react';

import { formatSigned } from '@/components/common/formatting';
import { SectionStack } from '@/components/common/SectionStack';
import {
  CHANNEL_OPTIONS,
  type ChannelOption,
  DIVIDER_OPTIONS,
  LENGTH_OPTIONS,
  OCTAVE_OPTIONS,
  type PlayheadOptions,
  REACH_OPTIONS,
} from '@/core/geometry/playhead';
import { useScreenLayout } from '@/hooks/useScreenLayout';

import { RandomOptionSection } from './RandomOptionSection';
import { RotationSection } from './RotationSection';

interface PlayheadFieldsProps {
  options: PlayheadOptions;
  onChange: (changes: Partial<PlayheadOptions>) => void;
  /** Further sections, which follow the last field in its column. */
  children?: ReactNode;
}

function formatChannelOption(option: ChannelOption): string {
  if (option === 'mute') return 'Mute';
  return option === 'flip' ? 'Flip' : `${option}`;
}

function explainChannelOptions(channelOpts: readonly ChannelOption[]): string {
  return [
    channelOpts.includes('mute') && 'Mute plays a rest.',
    channelOpts.includes('flip') && 'Flip mutes or unmutes what it hits.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The options of the next playhead in PLAY, and of the selected one in EDIT. */
export function PlayheadFields({ options, onChange, children }: PlayheadFieldsProps): ReactElement {
  const { isPanelNarrow } = useScreenLayout();
  return (
    <>
      <RandomOptionSection
        label="Reach"
        pickedAt="start"
        options={REACH_OPTIONS}
        enabledOptions={options.reachOpts}
        formatOption={(reach) => `${reach * 100}%`}
        onChange={(reachOpts) => onChange({ reachOpts })}
      />
      <RandomOptionSection
        label="Length"
        pickedAt="hit"
        options={LENGTH_OPTIONS}
        enabledOptions={options.lengthOpts}
        formatOption={(multiplier) => `×${multiplier}`}
        onChange={(lengthOpts) => onChange({ lengthOpts })}
      />
      <RandomOptionSection
        label="Octave"
        pickedAt="start"
        options={OCTAVE_OPTIONS}
        enabledOptions={options.octaveOpts}
        formatOption={formatSigned}
        onChange={(octaveOpts) => onChange({ octaveOpts })}
      />
      <RandomOptionSection
        label="Divider"
        pickedAt="start"
        options={DIVIDER_OPTIONS}
        enabledOptions={options.dividerOpts}
        formatOption={String}
        onChange={(dividerOpts) => onChange({ dividerOpts })}
      />
      <RandomOptionSection
        label="Channel"
        pickedAt="hit"
        options={CHANNEL_OPTIONS}
        enabledOptions={options.channelOpts}
        formatOption={formatChannelOption}
        footnote={explainChannelOptions(options.channelOpts)}
        columnCount={6}
        variant={isPanelNarrow ? 'valueSmall' : 'value'}
        onChange={(channelOpts) => onChange({ channelOpts })}
      />
      <SectionStack>
        <RotationSection options={options} onChange={onChange} />
        {children}
      </SectionStack>
    </>
  );
}
