import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FeatureItemOutput, FeaturesPropsOutput } from '@/services/api/generated';

import { useBlockAppearance } from './canvasContexts';
import { CanvasMarker, useCardStyle } from './CanvasShapes';
import { CanvasText, DetailText } from './CanvasText';

type ListLayout = Exclude<FeaturesPropsOutput['layout'], 'stats'>;

const ITEM_GAPS = { checks: 14, pills: 8, cards: 10, numbered: 0, timeline: 0, rows: 0 };

export function FeaturesView({ items, layout }: FeaturesPropsOutput): ReactNode {
  const { t } = useTranslation('funnels');
  const titledItems = items.map((item) => ({ ...item, title: item.title || t('prompts.feature') }));
  if (layout === 'stats') return <StatisticGrid items={titledItems} />;
  return (
    <View
      className={layout === 'checks' ? 'max-w-full' : 'w-full'}
      style={{ gap: ITEM_GAPS[layout] }}
    >
      {titledItems.map((item, index) => (
        <FeatureRow
          key={index}
          {...item}
          layout={layout}
          position={index + 1}
          isLast={index === items.length - 1}
        />
      ))}
    </View>
  );
}

interface FeatureRowProps extends FeatureItemOutput {
  layout: ListLayout;
  position: number;
  isLast: boolean;
}

function FeatureRow({ title, text, layout, position, isLast }: FeatureRowProps): ReactNode {
  const { colors } = useBlockAppearance();
  const cardStyle = useCardStyle(18);
  const ruledStyle = { paddingVertical: 16, borderTopWidth: 1, borderColor: colors.border };
  if (layout === 'rows')
    return (
      <View className="flex-row gap-4" style={ruledStyle}>
        <CanvasText font="strong" color="accent" align="left" style={{ flex: 1, minWidth: 96 }}>
          {title}
        </CanvasText>
        {text ? (
          <View style={{ flex: 2 }}>
            <DetailText text={text} />
          </View>
        ) : null}
      </View>
    );
  const rowStyles = {
    checks: {},
    timeline: {},
    pills: { ...cardStyle, padding: 14, borderWidth: 0 },
    cards: cardStyle,
    numbered: ruledStyle,
  };
  const hasConnector = layout === 'timeline' && !isLast;
  return (
    <View className="flex-row gap-3" style={rowStyles[layout]}>
      <View className="items-center">
        <FeatureMarker layout={layout} position={position} />
        {hasConnector && (
          <View className="w-0.5 flex-1" style={{ backgroundColor: colors.border }} />
        )}
      </View>
      <View className={hasConnector ? 'shrink pb-6' : 'shrink'}>
        <CanvasText font="strong" align="left">
          {title}
        </CanvasText>
        <DetailText text={text} />
      </View>
    </View>
  );
}

function FeatureMarker({
  layout,
  position,
}: Pick<FeatureRowProps, 'layout' | 'position'>): ReactNode {
  if (layout === 'timeline') return <CanvasMarker size={32} text={String(position)} />;
  if (layout !== 'numbered') return <CanvasMarker size={24} icon="checkmark" />;
  return (
    <CanvasText font="heading" size={25} color="accent" align="left" style={{ minWidth: 38 }}>
      {String(position).padStart(2, '0')}
    </CanvasText>
  );
}

function StatisticGrid({ items }: { items: FeatureItemOutput[] }): ReactNode {
  const columnCount = items.length % 3 === 0 ? 3 : Math.min(items.length, 2);
  return (
    <View className="-mx-1.5 flex-row flex-wrap gap-y-5 self-stretch">
      {items.map(({ title, text }, index) => (
        <View key={index} className="px-1.5" style={{ width: `${Math.floor(100 / columnCount)}%` }}>
          <CanvasText font="heading" size={28} color="accent">
            {title}
          </CanvasText>
          <CanvasText size={14} color="muted">
            {text}
          </CanvasText>
        </View>
      ))}
    </View>
  );
}
