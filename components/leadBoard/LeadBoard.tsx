import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { ScreenScroll } from '@/components/common/Screen';
import { useContentBottomPadding } from '@/components/common/tabBarLayout';
import { NoContactsState } from '@/components/contacts/NoContactsState';
import { StageSheet } from '@/components/contacts/StageSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useQuickEdits } from '@/hooks/useQuickEdits';
import { useStageCounts } from '@/hooks/useStageCounts';
import type { ContactResponse, Stage } from '@/services/api/generated';
import { STAGES } from '@/utils/stages';

import { BOARD_GUTTER, COLUMN_GAP, getColumnStride, getColumnWidth } from './boardGeometry';
import { DraggedCard } from './DraggedCard';
import { LeadColumn } from './LeadColumn';
import { StageChips } from './StageChips';
import { useBoardDrag } from './useBoardDrag';
import { useCenteredColumn } from './useCenteredColumn';

export function LeadBoard({ search }: { search: string }): ReactNode {
  const totalCounts = useStageCounts('');
  if (totalCounts && STAGES.every((stage) => totalCounts[stage] === 0))
    return (
      <ScreenScroll>
        <NoContactsState />
      </ScreenScroll>
    );
  return <LeadColumns search={search} />;
}

function LeadColumns({ search }: { search: string }): ReactNode {
  const { t } = useTranslation('segments');
  const { width } = useWindowDimensions();
  const marginBottom = useContentBottomPadding();
  const board = useAnimatedRef<Animated.ScrollView>();
  const centeredIndex = useCenteredColumn(board, width);
  const [menuContact, setMenuContact] = useState<ContactResponse | null>(null);
  const menu = useDisclosure();
  const counts = useStageCounts(search);
  const { setStage } = useQuickEdits();
  const drag = useBoardDrag(board, width, (contact, stage) => {
    setStage(contact, stage);
    scrollToStage(stage);
  });

  const firstMatchIndex = search && counts ? STAGES.findIndex((stage) => counts[stage] > 0) : -1;
  useEffect(() => {
    if (firstMatchIndex >= 0)
      board.current?.scrollTo({ x: firstMatchIndex * getColumnStride(width) });
  }, [board, firstMatchIndex, width]);

  function scrollToStage(stage: Stage): void {
    board.current?.scrollTo({ x: STAGES.indexOf(stage) * getColumnStride(width) });
  }

  function openMenu(contact: ContactResponse): void {
    setMenuContact(contact);
    menu.onOpen();
  }

  return (
    <>
      <StageChips counts={counts} selectedIndex={centeredIndex} onSelect={scrollToStage} />
      <View className="mt-1.5 flex-1" style={{ marginBottom }}>
        <Animated.ScrollView
          ref={board}
          tabIndex={0}
          horizontal
          scrollEnabled={!drag.draggedContact}
          snapToInterval={getColumnStride(width)}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: COLUMN_GAP, paddingHorizontal: BOARD_GUTTER }}
        >
          {STAGES.map((stage) => (
            <LeadColumn
              key={stage}
              stage={stage}
              search={search}
              count={counts?.[stage]}
              width={getColumnWidth(width)}
              drag={drag}
              onOpenMenu={openMenu}
            />
          ))}
        </Animated.ScrollView>
        {drag.draggedContact && (
          <DraggedCard
            contact={drag.draggedContact}
            position={drag.position}
            columnWidth={getColumnWidth(width)}
          />
        )}
      </View>
      {menuContact && (
        <StageSheet
          {...menu}
          title={t('board.moveTo', { name: menuContact.displayName })}
          currentStage={menuContact.stage}
          onSelect={(stage) => setStage(menuContact, stage)}
        />
      )}
    </>
  );
}
