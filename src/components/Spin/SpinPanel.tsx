import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { formatCount, formatSigned } from '@/components/common/formatting';
import { PanelHeader } from '@/components/common/PanelHeader';
import { Section, SectionHeading } from '@/components/common/Section';
import { ValueSlider } from '@/components/common/ValueSlider';
import {
  getLayer,
  LAYER_IDS,
  type LayerId,
  SPIN_SPEED_RANGE_DEG_PER_SEC,
} from '@/core/geometry/layer';
import { resetLayers, setLayerSpeed, useLayerStore } from '@/stores/layerStore';
import { useSceneStore } from '@/stores/sceneStore';
import { surfaces } from '@/theme/surfaces';
import { layerColors, space } from '@/theme/tokens';

import { AngleDial } from './AngleDial';

interface LayerProps {
  layer: LayerId;
}

function SpeedSlider({ layer }: LayerProps): ReactElement {
  const speedDegPerSec = useLayerStore((state) => getLayer(state.layers, layer).speedDegPerSec);
  const speedText = formatSigned(speedDegPerSec);
  return (
    <>
      <SectionHeading
        label="Speed"
        annotation={<AppText variant="value">{`${speedText} °/s`}</AppText>}
      />
      <ValueSlider
        label={`Layer ${layer} speed`}
        range={SPIN_SPEED_RANGE_DEG_PER_SEC}
        value={speedDegPerSec}
        valueText={`${speedText} degrees a second`}
        fillOrigin={0}
        color={layerColors[layer]}
        detents={[0]}
        screenReaderStep={3}
        onChange={(newSpeed) => setLayerSpeed(layer, newSpeed)}
      />
    </>
  );
}

function LayerCard({ layer }: LayerProps): ReactElement {
  const triggerCount = useSceneStore(
    (state) => state.triggers.filter((trigger) => trigger.layer === layer).length
  );
  return (
    <Section>
      <View style={[surfaces.card, styles.card]}>
        <SectionHeading
          label={`Layer ${layer}`}
          color={layerColors[layer]}
          annotation={formatCount(triggerCount, 'trigger')}
        />
        <AngleDial layer={layer} />
        <SpeedSlider layer={layer} />
      </View>
    </Section>
  );
}

export function SpinPanel(): ReactElement {
  return (
    <>
      <PanelHeader title="Spin" hint="Triggers turn as it runs. Playheads stay put." />
      {LAYER_IDS.map((layer) => (
        <LayerCard key={layer} layer={layer} />
      ))}
      <Section isFullWidth>
        <ActionButton label="Reset" glyph="restore" onPress={resetLayers} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.section, paddingBottom: space.grid },
});
