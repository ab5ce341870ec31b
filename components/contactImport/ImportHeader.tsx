import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackHeader } from '@/components/common/Header';

const STEP_NUMBERS = [1, 2, 3];

interface ImportHeaderProps {
  title: string;
  stepNumber: number;
  detail: string;
  actions?: ReactNode;
}

export function ImportHeader({ stepNumber, detail, ...header }: ImportHeaderProps): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <StackHeader
      {...header}
      subtitle={t('step', { step: stepNumber, total: STEP_NUMBERS.length, detail })}
    >
      <View aria-hidden className="flex-row gap-1">
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            className={`h-1 flex-1 rounded-full ${number <= stepNumber ? 'bg-blue' : 'bg-border'}`}
          />
        ))}
      </View>
    </StackHeader>
  );
}
