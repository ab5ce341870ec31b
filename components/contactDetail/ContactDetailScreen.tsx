import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactAppointments } from '@/components/appointments/ContactAppointments';
import { QueryScreen } from '@/components/common/QueryContent';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { ContactPayments } from '@/components/payments/ContactPayments';
import { TagChips } from '@/components/tags/TagChips';
import { TagPickerSheet } from '@/components/tags/TagPickerSheet';
import { ContactTimeline } from '@/components/timeline/ContactTimeline';
import { useContact } from '@/hooks/useContact';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useQuickEdits } from '@/hooks/useQuickEdits';
import { getContactOverviewOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { LocalContact } from '@/services/offline/localContacts';

import { ContactHeader } from './ContactHeader';
import { ContactMenu } from './ContactMenu';
import { DetailsTab } from './DetailsTab';
import { FollowUpNotice } from './FollowUpNotice';
import { FollowUpSheet } from './FollowUpSheet';
import { useContactActions } from './useContactActions';

const TABS = ['timeline', 'details', 'bookings', 'payments'] as const;

export function ContactDetailScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useContact(id)} title={t('detail.title')} subject={t('detail.subject')}>
      {(contact) => <ContactDetail contact={contact} />}
    </QueryScreen>
  );
}

function ContactDetail({ contact }: { contact: LocalContact }): ReactNode {
  const { t } = useTranslation('contacts');
  const [tab, setTab] = useState<(typeof TABS)[number]>('timeline');
  const { data: overview } = useQuery(
    getContactOverviewOptions({ path: { contact_id: contact.id } }),
  );
  const actions = useContactActions();
  const { setTags } = useQuickEdits();
  const tagPicker = useDisclosure();
  const followUpSheet = useDisclosure();

  return (
    <Screen>
      <ContactHeader
        contact={contact}
        overview={overview}
        actions={actions}
        menu={
          <ContactMenu
            contact={contact}
            onEditTags={tagPicker.onOpen}
            onEditFollowUp={followUpSheet.onOpen}
          />
        }
      >
        <UnderlineTabs
          tabs={TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'timeline' && (
          <ContactTimeline contactId={contact.id} onAddNote={() => actions.writeNote(contact)}>
            <FollowUpNotice contact={contact} />
            <TagChips names={contact.tags} onEdit={tagPicker.onOpen} />
          </ContactTimeline>
        )}
        {tab === 'details' && (
          <ScreenScroll>
            <DetailsTab
              contact={contact}
              overview={overview}
              onEditFollowUp={followUpSheet.onOpen}
            />
          </ScreenScroll>
        )}
        {tab === 'bookings' && (
          <ScreenScroll>
            <ContactAppointments contactId={contact.id} />
          </ScreenScroll>
        )}
        {tab === 'payments' && <ContactPayments contactId={contact.id} />}
      </ContactHeader>
      <TagPickerSheet
        {...tagPicker}
        title={t('fields.tags')}
        selectedNames={contact.tags}
        onConfirm={(names) => setTags(contact, names)}
      />
      <FollowUpSheet {...followUpSheet} contact={contact} />
      {actions.sheets}
    </Screen>
  );
}
