import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import type { LabeledAnswer } from '@/services/api/generated';

const COLLAPSED_ANSWER_COUNT = 2;

export function AnswersCard({ answers }: { answers: LabeledAnswer[] }): ReactNode {
  const { t } = useTranslation('contacts');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAnswers = isExpanded ? answers : answers.slice(0, COLLAPSED_ANSWER_COUNT);
  const hiddenCount = answers.length - visibleAnswers.length;
  return (
    <Card className="gap-2.5 px-3.5 py-3">
      {visibleAnswers.map(({ label, value }, index) => (
        <View key={index} className="gap-0.5">
          <AppText variant="caption">{label}</AppText>
          <AppText selectable>{value}</AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Touchable onPress={() => setIsExpanded(true)} className="-my-3 min-h-11 justify-center">
          <AppText variant="label" color="blue">
            {t('timeline.moreAnswers', { count: hiddenCount })}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}
