import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { StatusLine } from '@/components/contacts/StatusLine';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { LocalContact } from '@/services/offline/localContacts';
import { formatContactSubtitle } from '@/utils/contactAddresses';

import { getLeadStatus } from './leadStatus';

export function LeadSummary({ contact }: { contact: LocalContact }): ReactNode {
  const { country, timeZone } = useWorkspace();
  return (
    <View className="gap-2 p-3">
      <View className="flex-row items-center gap-2.5">
        <Avatar name={contact.displayName} size={36} />
        <View className="flex-1">
          <AppText variant="row" numberOfLines={1}>
            {contact.displayName}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {contact.source || formatContactSubtitle(contact, country)}
          </AppText>
        </View>
      </View>
      <View className="pr-8">
        <StatusLine {...getLeadStatus(contact, timeZone, new Date())} />
      </View>
    </View>
  );
}
