import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRuns } from '@/components/automations/ContactRuns';
import { Card, RowGroup } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { CustomValueSection } from '@/components/customFields/CustomValueSection';
import { LabeledValue } from '@/components/detail/LabeledValue';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ContactOverview, ContactResponse } from '@/services/api/generated';
import { copyText } from '@/services/clipboard';
import { listContactAddresses } from '@/utils/contactAddresses';
import { formatDate, formatDay } from '@/utils/dates';
import { allowBreaksInEmail } from '@/utils/lineBreaks';
import { formatMinorAmount } from '@/utils/money';

import { OptOutRow } from './OptOutRow';

interface DetailsTabProps {
  contact: ContactResponse;
  overview: ContactOverview | undefined;
  onEditFollowUp: () => void;
}

export function DetailsTab({ contact, overview, onEditFollowUp }: DetailsTabProps): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const workspace = useWorkspace();
  const { country, timeZone } = workspace;
  return (
    <>
      <Card>
        <Row
          title={
            contact.followUpOn
              ? t('followUp.upcoming', { date: formatDay(contact.followUpOn) })
              : t('followUp.none')
          }
          subtitle={t('followUp.hint')}
          leading={<IconTile icon="alarm" tone="amber" />}
          onPress={onEditFollowUp}
        />
      </Card>
      <Section
        title={t('detail.reach')}
        action={{
          label: t('common:actions.edit'),
          onPress: () => router.push(`/contact/${contact.id}/edit`),
        }}
      >
        <RowGroup>
          {listContactAddresses(contact, country).map(({ field, text }) => (
            <LabeledValue
              key={field}
              label={t(`fields.${field}`)}
              value={allowBreaksInEmail(text)}
              isSelectable={false}
              action={
                <IconButton
                  icon="copy-outline"
                  label={t('detail.copy', { label: text })}
                  onPress={() => void copyText(text)}
                />
              }
            />
          ))}
          {contact.fbId && (
            <LabeledValue label={t('fields.fbId')} value={t('detail.facebookLinked')} />
          )}
        </RowGroup>
      </Section>
      <CustomValueSection contact={contact} />
      {contact.email || contact.phone ? (
        <Section title={t('optOuts.title')}>
          <RowGroup>
            {contact.email && (
              <OptOutRow contact={contact} channel="email" optOut={overview?.emailOptOut} />
            )}
            {contact.phone && (
              <OptOutRow contact={contact} channel="sms" optOut={overview?.smsOptOut} />
            )}
          </RowGroup>
        </Section>
      ) : null}
      <ContactRuns contactId={contact.id} />
      <Section title={t('detail.about')}>
        <RowGroup>
          {overview && (
            <LabeledValue
              label={t('detail.totalPaid')}
              value={formatMinorAmount(overview.totalPaidMinor, workspace)}
            />
          )}
          <LabeledValue
            label={t('fields.stage')}
            value={t('detail.stageSince', {
              stage: t(`stages.${contact.stage}`),
              date: formatDate(contact.stageChangedAt, timeZone),
            })}
          />
          <LabeledValue label={t('fields.source')} value={contact.source || t('detail.notSet')} />
          <LabeledValue label={t('detail.added')} value={formatDate(contact.createdAt, timeZone)} />
        </RowGroup>
      </Section>
    </>
  );
}
