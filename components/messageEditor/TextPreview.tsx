import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SmsCounter } from '@/components/conversation/SmsCounter';
import { useWorkspace } from '@/context/WorkspaceContext';

interface TextPreviewProps {
  text: string;
  isCounterHidden?: boolean;
}

/** A text message as its recipient sees it. */
export function TextPreview({ text, isCounterHidden = false }: TextPreviewProps): ReactNode {
  return (
    <Card className="gap-2 p-3.5">
      <AppText variant="caption" className="text-center">
        {useWorkspace().name}
      </AppText>
      <View className="max-w-[85%] self-start rounded-card rounded-bl bg-input px-3.5 py-2.5">
        <AppText>{text}</AppText>
      </View>
      {!isCounterHidden && <SmsCounter text={text} />}
    </Card>
  );
}
