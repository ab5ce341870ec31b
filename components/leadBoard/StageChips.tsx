import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ToggleChip } from '@/components/common/Chip';
import type { Stage, StageCounts } from '@/services/api/generated';
import { formatCount } from '@/utils/numbers';
import { STAGES } from '@/utils/stages';

interface StageChipsProps {
  counts: StageCounts | undefined;
  selectedIndex: number;
  onSelect: (stage: Stage) => void;
}

/** A chip for each column. The line scrolls with the board, to keep the selected chip in view. */
export function StageChips({ counts, selectedIndex, onSelect }: StageChipsProps): ReactNode {
  const { t } = useTranslation('contacts');
  const scrollView = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const overflowWidth = Math.max(contentWidth - useWindowDimensions().width, 0);

  useEffect(() => {
    scrollView.current?.scrollTo({ x: (overflowWidth * selectedIndex) / (STAGES.length - 1) });
  }, [overflowWidth, selectedIndex]);

  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerClassName="gap-2 px-4 pt-2"
      >
        {STAGES.map((stage, index) => {
          const name = t(`stages.${stage}`);
          return (
            <ToggleChip
              key={stage}
              label={counts ? `${name} ${formatCount(counts[stage])}` : name}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(stage)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}
