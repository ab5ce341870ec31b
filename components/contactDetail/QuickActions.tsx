import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MicrophoneNote } from '@/components/calls/MicrophoneNote';
import { HeaderAction } from '@/components/detail/HeaderAction';
import type { ContactResponse } from '@/services/api/generated';

import type { ContactActions } from './useContactActions';

interface QuickActionsProps {
  contact: ContactResponse;
  actions: ContactActions;
}

function bookContact(contact: ContactResponse): void {
  router.push(`/appointment/new?contactId=${contact.id}`);
}

export function QuickActions({ contact, actions }: QuickActionsProps): ReactNode {
  const { t } = useTranslation('contacts');
  const buttons = [
    { name: 'call', icon: 'call-outline', tone: 'green', onPress: actions.callContact },
    { name: 'sms', icon: 'chatbubble-outline', tone: 'amber', onPress: actions.textContact },
    { name: 'email', icon: 'mail-outline', tone: 'sky', onPress: actions.emailContact },
    { name: 'book', icon: 'calendar-outline', tone: 'violet', onPress: bookContact },
    { name: 'note', icon: 'document-text-outline', tone: 'pink', onPress: actions.writeNote },
  ] as const;
  return (
    <View className="flex-row py-1.5">
      {buttons.map(({ name, icon, tone, onPress }) => (
        <HeaderAction
          key={name}
          label={t(`actions.${name}`)}
          icon={icon}
          tone={tone}
          onPress={() => onPress(contact)}
        >
          {name === 'call' && <MicrophoneNote />}
        </HeaderAction>
      ))}
    </View>
  );
}
