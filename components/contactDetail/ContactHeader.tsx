import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { StackHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ColorScope } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useQuickEdits } from '@/hooks/useQuickEdits';
import type { ContactOverview, ContactResponse } from '@/services/api/generated';
import type { LocalContact } from '@/services/offline/localContacts';
import { formatDate } from '@/utils/dates';
import { preventBreaksInParts } from '@/utils/lineBreaks';
import { formatMinorAmount } from '@/utils/money';
import { COLORS_BY_SCHEME } from '@/utils/theme';

import { QuickActions } from './QuickActions';
import { StageStrip } from './StageStrip';
import type { ContactActions } from './useContactActions';

// A longer name or email address is set smaller, so that it fits beside the avatar.
const MAX_TITLE_LENGTH = 16;

interface ContactHeaderProps {
  contact: LocalContact;
  overview: ContactOverview | undefined;
  actions: ContactActions;
  menu: ReactNode;
}

export function ContactHeader({ contact, overview, actions, menu }: ContactHeaderProps): ReactNode {
  const { t } = useTranslation('contacts');
  const { setStage } = useQuickEdits();
  const summary = useSummaryText(contact, overview);
  return (
    <StackHeader
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('detail.edit')}
            variant="outlined"
            onPress={() => router.push(`/contact/${contact.id}/edit`)}
          />
          {menu}
        </>
      }
    >
      <View className="-mb-2 -mt-1 gap-1">
        <View className="mb-1 flex-row items-center gap-3">
          {/* The dark tints do not stand out on navy. */}
          <ColorScope colors={COLORS_BY_SCHEME.light} className="shrink-0">
            <Avatar name={contact.displayName} size={56} />
          </ColorScope>
          <View className="flex-1">
            <AppText
              variant={contact.displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
              role="heading"
              numberOfLines={2}
            >
              {contact.displayName}
            </AppText>
            <View className="flex-row items-center gap-1">
              {contact.isPending && <Icon name="time-outline" size={14} />}
              <AppText variant="secondary" className="shrink">
                {contact.isPending ? t('detail.pending') : preventBreaksInParts(summary)}
              </AppText>
            </View>
          </View>
        </View>
        <StageStrip value={contact.stage} onChange={(stage) => setStage(contact, stage)} />
        <QuickActions contact={contact} actions={actions} />
      </View>
    </StackHeader>
  );
}

/** Returns what the contact has paid and has left, or else when the contact was added. */
function useSummaryText(contact: ContactResponse, overview: ContactOverview | undefined): string {
  const { t } = useTranslation('contacts');
  const workspace = useWorkspace();
  const parts: string[] = [];
  if (overview?.totalPaidMinor)
    parts.push(t('detail.paid', { amount: formatMinorAmount(overview.totalPaidMinor, workspace) }));
  if (overview?.packageBalance) {
    const { remainingCount, sessionCount } = overview.packageBalance;
    parts.push(t('detail.sessionsLeft', { remaining: remainingCount, count: sessionCount }));
  }
  return (
    parts.join(' · ') ||
    t('detail.addedOn', { date: formatDate(contact.createdAt, workspace.timeZone) })
  );
}
