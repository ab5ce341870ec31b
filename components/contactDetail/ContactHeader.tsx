import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { CollapsingHeader } from '@/components/detail/CollapsingHeader';
import { ColorScope } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useQuickEdits } from '@/hooks/useQuickEdits';
import type { ContactOverview, ContactResponse } from '@/services/api/generated';
import type { LocalContact } from '@/services/offline/localContacts';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/details';
import { allowBreaksInEmail, preventBreaksInParts } from '@/utils/lineBreaks';
import { formatMinorAmount } from '@/utils/money';
import { COLORS_BY_SCHEME } from '@/utils/theme';

import { QuickActions } from './QuickActions';
import { StageStrip } from './StageStrip';
import type { ContactActions } from './useContactActions';

// A longer name or email address is set smaller, so that it fits beside the avatar.
const MAX_TITLE_LENGTH = 16;

interface ContactProfileProps {
  contact: LocalContact;
  overview: ContactOverview | undefined;
  actions: ContactActions;
}

/** Scrolling the content in `children` collapses the header to the contact's name. */
export function ContactHeader({
  menu,
  children,
  ...profileProps
}: PropsWithChildren<ContactProfileProps & { menu: ReactNode }>): ReactNode {
  const { t } = useTranslation('contacts');
  const { id, displayName } = profileProps.contact;
  return (
    <CollapsingHeader
      collapsedTitle={displayName}
      details={<ContactProfile {...profileProps} />}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('detail.edit')}
            variant="outlined"
            onPress={() => router.push(`/contact/${id}/edit`)}
          />
          {menu}
        </>
      }
    >
      {children}
    </CollapsingHeader>
  );
}

function ContactProfile({ contact, overview, actions }: ContactProfileProps): ReactNode {
  const { t } = useTranslation('contacts');
  const { setStage } = useQuickEdits();
  const summary = useSummaryText(contact, overview);
  return (
    <View className="gap-1">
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
            {allowBreaksInEmail(contact.displayName)}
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
    joinDetails(parts) ||
    t('detail.addedOn', { date: formatDate(contact.createdAt, workspace.timeZone) })
  );
}
