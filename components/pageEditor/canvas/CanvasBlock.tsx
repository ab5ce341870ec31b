import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Touchable } from '@/components/common/Touchable';
import type { Block } from '@/components/pageEditor/blocks';
import { HEADER_COLORS } from '@/utils/theme';

import { BlockToolbar } from './BlockToolbar';
import { BlockView } from './BlockView';
import { BlockAppearanceContext, FLEX_ALIGNMENTS, PAGE_GUTTER, useCanvas } from './canvasContexts';

const SPACE_ABOVE = { compact: 10, normal: 20, roomy: 44 };
const SECTION_PADDING = 44;
const PAGE_TOP_PADDING = 24;
// Room for the toolbar, which elsewhere overlaps the previous block.
const SELECTED_PAGE_TOP_PADDING = 60;
// The distance from a block's content to its selection outline.
const OUTLINE_GAP = 6;
// Keeps the outline visible on a dark or blue background.
const OUTLINE_SHADOW = `0 0 0 1.5px ${HEADER_COLORS['on-accent']}`;

export interface CanvasItem {
  block: Block;
  isFirst: boolean;
  startsSection: boolean;
  endsSection: boolean;
}

export function CanvasBlock({ block, isFirst, startsSection, endsSection }: CanvasItem): ReactNode {
  const { t } = useTranslation('funnels');
  const { editor, theme, fontPair, selectedBlockId, blockHeights } = useCanvas();
  const { background, alignment, spacing } = block.style;
  const colors = theme.surfaces[background];
  const isSelected = block.id === selectedBlockId;
  const pageTop = isSelected ? SELECTED_PAGE_TOP_PADDING : PAGE_TOP_PADDING;
  const sectionTop = isFirst ? pageTop : SECTION_PADDING;
  const paddingTop = startsSection ? sectionTop : SPACE_ABOVE[spacing] - OUTLINE_GAP;
  const paddingBottom = endsSection ? SECTION_PADDING : OUTLINE_GAP;

  const pressTarget = (
    <Touchable
      aria-label={t('editor.editBlock', {
        name: t(`blocks.${block.type}`),
        text: getBlockSummary(block),
      }).trim()}
      onPress={() => editor.selectBlock(block.id)}
      className="absolute inset-0 active:bg-accent active:opacity-10"
    />
  );
  return (
    <View
      onLayout={(event) => blockHeights.set(block.id, event.nativeEvent.layout.height)}
      style={{ backgroundColor: colors.background }}
    >
      <View
        aria-hidden
        className="overflow-hidden"
        style={{
          paddingTop,
          paddingBottom,
          paddingHorizontal: PAGE_GUTTER,
          alignItems: FLEX_ALIGNMENTS[alignment],
        }}
      >
        <BlockAppearanceContext value={{ ...theme, fontPair, colors, alignment }}>
          <BlockView type={block.type} props={block.props} />
        </BlockAppearanceContext>
      </View>
      {isSelected && (
        <View
          className="absolute inset-x-2.5 rounded-input border-2 border-accent"
          style={{
            top: paddingTop - OUTLINE_GAP,
            bottom: paddingBottom - OUTLINE_GAP,
            boxShadow: OUTLINE_SHADOW,
          }}
        />
      )}
      {selectedBlockId ? (
        pressTarget
      ) : (
        <Sortable.Handle style={StyleSheet.absoluteFill}>{pressTarget}</Sortable.Handle>
      )}
      {isSelected && <BlockToolbar block={block} bottomEdge={paddingTop - OUTLINE_GAP} />}
    </View>
  );
}

function getBlockSummary({ props }: Block): string {
  if ('text' in props) return props.text.replaceAll('*', '');
  return 'label' in props ? props.label : '';
}
