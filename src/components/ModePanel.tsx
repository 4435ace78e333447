import { memo, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import { type Mode, useEditorStore } from '@/stores/editorStore';
import { space } from '@/theme/tokens';

import { FadeInView } from './common/FadeInView';
import { MODE_TABLE } from './modeTable';
import { LiveMiniature } from './Timeplane/LiveMiniature';

interface ModePanelProps {
  mode: Mode;
}

export const ModePanel = memo(function ModePanel({ mode }: ModePanelProps): ReactElement {
  const { panelPadding, panelColumnCount, hasBars } = useScreenLayout();
  const hasSelection = useEditorStore((state) => state.selectedId !== null);
  const scrollView = useRef<ScrollView>(null);
  const { Panel, center } = MODE_TABLE[mode];
  const hasColumns = panelColumnCount > 1;

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [mode, hasSelection]);

  return (
    <ScrollView
      ref={scrollView}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      contentContainerStyle={[
        styles.content,
        hasColumns && styles.contentRow,
        { columnGap: panelPadding, padding: panelPadding },
        !hasBars && styles.contentWithUndo,
      ]}
    >
      <FadeInView
        key={mode}
        style={[styles.sections, hasColumns && styles.sectionColumns, { columnGap: panelPadding }]}
      >
        <Panel />
      </FadeInView>
      <LiveMiniature isVisible={center.kind === 'editor'} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, rowGap: space.section },
  contentRow: { alignItems: 'flex-start', flexDirection: 'row' },
  contentWithUndo: { paddingTop: space.xs },
  sections: { flexGrow: 1, rowGap: space.section },
  sectionColumns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
