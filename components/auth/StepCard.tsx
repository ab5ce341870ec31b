import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';

export function StepCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <Card className="mt-2 gap-4 p-4">
      <View className="gap-1">
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText color="secondary">{message}</AppText>
      </View>
      {children}
    </Card>
  );
}
