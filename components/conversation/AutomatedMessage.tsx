import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { MessageResponse } from '@/services/api/generated';

import { DeliveryStatus } from './DeliveryStatus';

const COLLAPSED_LINE_COUNT = 2;

/** A confirmation, reminder or campaign. It stays compact until it is pressed. */
export function AutomatedMessage({ message }: { message: MessageResponse }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'thread' });
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="items-end gap-1 pl-10">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="max-w-full gap-1 rounded-[18px] rounded-br-[6px] border border-border bg-input px-3.5 py-2.5"
      >
        <View className="flex-row items-center gap-1">
          <Icon name="flash" size={12} color="violet" />
          <AppText variant="badge" color="violet">
            {t('automated')}
          </AppText>
        </View>
        {message.subject ? <AppText variant="label">{message.subject}</AppText> : null}
        <AppText variant="secondary" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
          {isExpanded ? message.body : message.body.replace(/\s+/g, ' ')}
        </AppText>
      </Touchable>
      <DeliveryStatus message={message} />
    </View>
  );
}
