import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHANNEL_STYLES } from '@/components/channels/channelStyles';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { BackButton, HeaderSurface } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { ColorScope } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { ConversationDetail } from '@/services/api/generated';
import { formatPhoneNumber, isSamePhoneNumber } from '@/utils/phoneNumbers';
import { COLORS_BY_SCHEME } from '@/utils/theme';

import { ThreadMenu } from './ThreadMenu';

export function ThreadHeader({ conversation }: { conversation: ConversationDetail }): ReactNode {
  const { t } = useTranslation('inbox');
  const { assignee, isDone, lastAt } = conversation;
  return (
    <HeaderSurface>
      <View className="min-h-12 flex-row items-center gap-3">
        <BackButton />
        <ContactTitle conversation={conversation} />
        {lastAt && <ThreadMenu conversation={conversation} />}
      </View>
      {(assignee || isDone) && (
        <View className="flex-row flex-wrap gap-2">
          {isDone && <Badge icon="checkmark-circle" tone="green" label={t('filter.done.label')} />}
          {assignee && (
            <Badge
              icon="person"
              tone="blue"
              label={t('assign.assignedTo', { name: assignee.name })}
            />
          )}
        </View>
      )}
    </HeaderSurface>
  );
}

function ContactTitle({ conversation }: { conversation: ConversationDetail }): ReactNode {
  const { t } = useTranslation('inbox');
  const { country } = useWorkspace();
  const isNarrow = useIsNarrowScreen();
  const { contact, channel } = conversation;
  const { icon, tone } = CHANNEL_STYLES[channel];
  return (
    <Touchable
      aria-label={t('thread.openContact', { name: contact.displayName })}
      onPress={() => router.push(`/contact/${contact.id}`)}
      className="min-h-11 flex-1 flex-row items-center gap-2.5"
    >
      {!isNarrow && (
        <ColorScope colors={COLORS_BY_SCHEME.light} className="shrink-0">
          <Avatar name={contact.displayName} />
        </ColorScope>
      )}
      <View className="flex-1">
        <AppText variant={isNarrow ? 'section' : 'heading'} numberOfLines={1}>
          {contact.displayName}
        </AppText>
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={13} color={tone} />
          <AppText variant="secondary" numberOfLines={1} className="flex-1">
            {findAddress(conversation, country) ?? t(`channel.${channel}`)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

/** Returns the contact's address on the channel, unless it is also their display name. */
function findAddress({ contact, channel }: ConversationDetail, country: string): string | null {
  const { displayName, email, phone } = contact;
  if (channel === 'email') return email === displayName ? null : email;
  if (channel !== 'sms' && channel !== 'call') return null;
  return phone && !isSamePhoneNumber(displayName, phone) ? formatPhoneNumber(phone, country) : null;
}
