import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { Stage } from '@/services/api/generated';
import { STAGES } from '@/utils/stages';

const HEIGHT = 36;
const RADIUS = 10;
const POINT_WIDTH = 7;
const GAP = 3;

interface StageStripProps {
  value: Stage;
  onChange: (stage: Stage) => void;
}

export function StageStrip({ value, onChange }: StageStripProps): ReactNode {
  const { t } = useTranslation('contacts');
  const isNarrow = useIsNarrowScreen();
  const scrollView = useRef<ScrollView>(null);

  // Large text hides the last stage until the strip is scrolled.
  function revealSelectedStage(): void {
    if (value === STAGES.at(-1)) scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={revealSelectedStage}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName={isNarrow ? 'grow px-2' : 'grow px-4'}
    >
      <View role="radiogroup" aria-label={t('fields.stage')} className="grow flex-row">
        {STAGES.map((stage) => (
          <StageChevron
            key={stage}
            stage={stage}
            isSelected={stage === value}
            onPress={() => onChange(stage)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface StageChevronProps {
  stage: Stage;
  isSelected: boolean;
  onPress: () => void;
}

function StageChevron({ stage, isSelected, onPress }: StageChevronProps): ReactNode {
  const { t } = useTranslation('contacts');
  const colors = useColors();
  const isNarrow = useIsNarrowScreen();
  const [width, setWidth] = useState(0);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      className={`min-h-11 min-w-11 grow items-center justify-center ${isNarrow ? 'pl-2.5 pr-1' : 'pl-3 pr-2'}`}
    >
      <View className="absolute inset-y-0 left-0 justify-center">
        <Svg width={width + POINT_WIDTH} height={HEIGHT}>
          <Path
            d={buildChevronPath(stage, width)}
            fill={isSelected ? colors.accent : colors.card}
          />
        </Svg>
      </View>
      <AppText
        variant={isNarrow ? 'badge' : 'label'}
        color={isSelected ? 'on-accent' : 'secondary'}
      >
        {t(`stages.${stage}`)}
      </AppText>
    </Touchable>
  );
}

/** Returns a clockwise outline. The ends of the strip are rounded, and each point enters a notch. */
function buildChevronPath(stage: Stage, width: number): string {
  const rightEdge =
    stage === STAGES.at(-1)
      ? `H${width - RADIUS} Q${width},0 ${width},${RADIUS} V${HEIGHT - RADIUS} Q${width},${HEIGHT} ${width - RADIUS},${HEIGHT}`
      : `H${width - GAP} l${POINT_WIDTH},${HEIGHT / 2} L${width - GAP},${HEIGHT}`;
  const leftEdge =
    stage === STAGES[0]
      ? `H${RADIUS} Q0,${HEIGHT} 0,${HEIGHT - RADIUS} V${RADIUS} Q0,0 ${RADIUS},0`
      : `H0 L${POINT_WIDTH},${HEIGHT / 2} L0,0`;
  return `M${width / 2},0 ${rightEdge} ${leftEdge} Z`;
}
