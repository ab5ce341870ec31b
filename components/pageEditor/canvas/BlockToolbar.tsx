import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import type { Block } from '@/components/pageEditor/blocks';
import { HEADER_COLORS } from '@/utils/theme';

import { useCanvas } from './canvasContexts';

const TOOLBAR_HEIGHT = 44;
const TOOLBAR_GAP = 4;

interface BlockToolbarProps {
  block: Block;
  /** The offset in the block above which the toolbar sits. */
  bottomEdge: number;
}

export function BlockToolbar({ block, bottomEdge }: BlockToolbarProps): ReactNode {
  const { t } = useTranslation('funnels');
  const { editor } = useCanvas();
  const top = bottomEdge - TOOLBAR_HEIGHT - TOOLBAR_GAP;
  return (
    <View
      className="absolute right-2.5 flex-row rounded-button bg-header px-1"
      style={{ top, boxShadow: `0 0 0 1px ${HEADER_COLORS.border}` }}
    >
      <Sortable.Handle>
        <View
          role="img"
          aria-label={t('editor.dragBlock')}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="reorder-three" size={24} color="on-accent" />
        </View>
      </Sortable.Handle>
      <IconButton
        icon="add"
        label={t('editor.addBelow')}
        color="on-accent"
        onPress={() => editor.setOpenTool('palette')}
      />
      <IconButton
        icon="copy-outline"
        label={t('editor.duplicateBlock')}
        color="on-accent"
        onPress={() => editor.duplicateBlock(block)}
      />
      <IconButton
        icon="trash-outline"
        label={t('editor.deleteBlock')}
        color="on-accent"
        onPress={() => editor.deleteBlock(block.id)}
      />
    </View>
  );
}
