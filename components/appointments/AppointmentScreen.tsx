import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/AddButton';
import { AppText } from '@/components/common/AppText';
import { Card, RowGroup } from '@/components/common/Card';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { LabeledValue } from '@/components/detail/LabeledValue';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';

import { AppointmentFooter } from './AppointmentFooter';
import { AppointmentHeader } from './AppointmentHeader';
import { AppointmentLoader, type AppointmentProps } from './AppointmentLoader';
import { AppointmentOverview } from './AppointmentOverview';
import { ClientLinkCard } from './ClientLinkCard';
import { RemindersSection } from './RemindersSection';
import { StatusNotice } from './StatusNotice';

export function AppointmentScreen(): ReactNode {
  return (
    <AppointmentLoader>
      {(appointment) => <AppointmentView appointment={appointment} />}
    </AppointmentLoader>
  );
}

export function AppointmentView({ appointment }: AppointmentProps): ReactNode {
  return (
    <Screen>
      <AppointmentHeader appointment={appointment} />
      <ScreenScroll>
        <StatusNotice appointment={appointment} />
        <AppointmentOverview appointment={appointment} />
        <AnswersSection appointment={appointment} />
        <RemindersSection appointment={appointment} />
        <NoteSection appointment={appointment} />
        {appointment.status === 'booked' && (
          <>
            <ClientLinkCard appointment={appointment} />
            <NotificationPrompt kind="appointments" />
          </>
        )}
      </ScreenScroll>
      <AppointmentFooter appointment={appointment} />
    </Screen>
  );
}

function AnswersSection({ appointment: { answers } }: AppointmentProps): ReactNode {
  const { t } = useTranslation('appointments');
  if (answers.length === 0) return null;
  return (
    <Section title={t('detail.answers')}>
      <RowGroup>
        {answers.map((answer, index) => (
          <LabeledValue key={index} {...answer} />
        ))}
      </RowGroup>
    </Section>
  );
}

function NoteSection({ appointment: { id, note } }: AppointmentProps): ReactNode {
  const { t } = useTranslation(['appointments', 'common']);
  const openEditor = (): void => router.push(`/appointment/${id}/note`);
  return (
    <Section
      title={t('note.title')}
      action={note ? { label: t('common:actions.edit'), onPress: openEditor } : undefined}
    >
      {note ? (
        <Card className="p-3.5">
          <AppText selectable>{note}</AppText>
        </Card>
      ) : (
        <AddButton label={t('note.add')} onPress={openEditor} />
      )}
    </Section>
  );
}
