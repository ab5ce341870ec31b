import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { EmptyState } from '@/components/common/EmptyState';
import type { Block } from '@/components/pageEditor/blocks';
import type { EditorStore } from '@/components/pageEditor/editorStore';
import { usePanelLayout } from '@/components/pageEditor/usePanelLayout';
import { useStableValue } from '@/hooks/useStableValue';
import type { PageContentOutput, PageTheme } from '@/services/api/generated';
import { playImpactHaptic, playSelectionHaptic } from '@/services/haptics';
import { RADII } from '@/utils/theme';

import { CanvasBlock, type CanvasItem } from './CanvasBlock';
import { CanvasContext } from './canvasContexts';

// Room for the toolbar above the selected block.
const MIN_TOP_GAP = 48;

interface PageCanvasProps {
  editor: EditorStore;
  content: PageContentOutput;
  theme: PageTheme;
  selectedBlockId: string | null;
}

export function PageCanvas({
  editor,
  content,
  theme,
  selectedBlockId,
}: PageCanvasProps): ReactNode {
  const { t } = useTranslation('funnels');
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const [blockHeights] = useState(() => new Map<string, number>());
  const [canvasHeight, setCanvasHeight] = useState(0);
  const { panelHeight, keyboardHeight } = usePanelLayout();
  const coveredHeight = selectedBlockId ? panelHeight + keyboardHeight - RADII.sheet : 0;
  const { blocks } = content;
  const selectedIndex = blocks.findIndex(({ id }) => id === selectedBlockId);
  const items = useStableValue(buildCanvasItems(blocks));
  const fontPair = content.fontPair ?? theme.fontPair;
  const settings = useMemo(
    () => ({ editor, theme, fontPair, selectedBlockId, blockHeights }),
    [editor, theme, fontPair, selectedBlockId, blockHeights],
  );

  function centerSelectedBlock(): void {
    if (selectedIndex < 0) return;
    const heights = blocks.map(({ id }) => blockHeights.get(id) ?? 0);
    const top = heights.slice(0, selectedIndex).reduce((sum, height) => sum + height, 0);
    const freeHeight = canvasHeight - (heights[selectedIndex] ?? 0);
    scrollView.current?.scrollTo({ y: Math.max(top - Math.max(freeHeight / 2, MIN_TOP_GAP), 0) });
  }
  const handleViewportChange = useEffectEvent(centerSelectedBlock);
  useEffect(() => handleViewportChange(), [selectedIndex, canvasHeight]);

  const lastBlock = blocks.at(-1);
  if (!lastBlock)
    return (
      <EmptyState
        icon="color-wand-outline"
        title={t('editor.emptyTitle')}
        message={t('editor.emptyMessage')}
        action={{
          label: t('editor.addHeading'),
          icon: 'text',
          variant: 'tinted',
          onPress: () => editor.addBlock('heading'),
        }}
      />
    );
  return (
    <CanvasContext value={settings}>
      <Animated.ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setCanvasHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={centerSelectedBlock}
        style={{
          backgroundColor: theme.surfaces[lastBlock.style.background].background,
          marginBottom: coveredHeight,
        }}
      >
        {/* This background shows between blocks, and where a dragged one was. */}
        <View style={{ backgroundColor: theme.surfaces.page.background }}>
          <Sortable.Grid
            data={items}
            keyExtractor={getItemKey}
            renderItem={renderCanvasItem}
            customHandle
            // With a selection, only its handle drags. Without one, holding any block does.
            dragActivationDelay={selectedBlockId ? 0 : 250}
            scrollableRef={scrollView}
            reorderTriggerOrigin="touch"
            overDrag="vertical"
            enableActiveItemSnap={false}
            activeItemScale={0.96}
            inactiveItemOpacity={1}
            itemsLayoutTransitionMode="reorder"
            onDragStart={playImpactHaptic}
            onOrderChange={playSelectionHaptic}
            onDragEnd={({ fromIndex, toIndex }) => editor.moveBlock(fromIndex, toIndex)}
          />
        </View>
      </Animated.ScrollView>
    </CanvasContext>
  );
}

function buildCanvasItems(blocks: Block[]): CanvasItem[] {
  return blocks.map((block, index) => ({
    block,
    isFirst: index === 0,
    startsSection: blocks[index - 1]?.style.background !== block.style.background,
    endsSection: blocks[index + 1]?.style.background !== block.style.background,
  }));
}

function getItemKey({ block }: CanvasItem): string {
  return block.id;
}

// Sortable.Grid renders an item again only when it, or this function, is a new object.
function renderCanvasItem({ item }: { item: CanvasItem }): ReactNode {
  return <CanvasBlock {...item} />;
}
