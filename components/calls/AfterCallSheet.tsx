import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { formatSeconds } from '@/components/conversation/messageText';
import { ChipField } from '@/components/form/ChipField';
import { TextField } from '@/components/form/TextField';
import { useContact } from '@/hooks/useContact';
import { useContactEdits } from '@/hooks/useContactEdits';
import { useForm } from '@/hooks/useForm';
import { getErrorMessage } from '@/services/api/errors';
import { showToast } from '@/services/toast';

import { FollowUpField } from './FollowUpField';

const ANSWERED_OUTCOMES = [
  'talked',
  'interested',
  'callBack',
  'notInterested',
  'leftVoicemail',
  'wrongNumber',
] as const;
const UNANSWERED_OUTCOMES = ['noAnswer', 'callBack', 'wrongNumber'] as const;
const MAX_NOTE_LENGTH = 10_000;

export interface FinishedCall {
  id: string;
  contactId: string;
  name: string;
  durationSec: number;
}

interface AfterCallValues {
  outcome: (typeof ANSWERED_OUTCOMES | typeof UNANSWERED_OUTCOMES)[number];
  note: string;
  /** Null leaves the contact's follow-up date as it is. */
  followUpOn: string | null;
}

interface AfterCallSheetProps {
  call: FinishedCall;
  /** Called once nothing is left to save. */
  onDone: () => void;
}

export function AfterCallSheet({ call, onDone }: AfterCallSheetProps): ReactNode {
  const { t } = useTranslation(['calls', 'common']);
  const [isOpen, setIsOpen] = useState(true);
  const { data: contact, error, refetch } = useContact(call.contactId);
  const { addNote, updateContact } = useContactEdits();
  const isAnswered = call.durationSec > 0;
  const outcomes = isAnswered ? ANSWERED_OUTCOMES : UNANSWERED_OUTCOMES;
  const form = useForm<AfterCallValues>({
    initialValues: { outcome: outcomes[0], note: '', followUpOn: null },
    onSubmit: async ({ outcome, note, followUpOn }) => {
      if (!contact) return;
      // The note is last, so that submitting again after a failure cannot add it twice.
      if (followUpOn) await updateContact(contact, { followUpOn });
      const heading = t('afterCall.noteHeading', { outcome: t(`outcomes.${outcome}`) });
      await addNote(contact, `${heading}\n${note}`.trim());
      showToast({ message: t('afterCall.saved') });
      onDone();
    },
  });

  function dismissSheet(): void {
    if (!form.dirty) return onDone();
    setIsOpen(false);
    showToast({
      message: t('afterCall.discarded'),
      action: { label: t('common:actions.undo'), onPress: () => setIsOpen(true) },
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={dismissSheet}
      title={t('afterCall.title')}
      footer={
        <>
          <Button label={t('afterCall.skip')} variant="secondary" onPress={dismissSheet} />
          <Button
            label={t('common:actions.save')}
            isDisabled={!contact}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={call.name} />
        <AppText variant="row" numberOfLines={2} className="flex-1">
          {call.name}
        </AppText>
        {isAnswered && <Badge icon="call" tone="green" label={formatSeconds(call.durationSec)} />}
      </View>
      {!contact && error ? (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          message={getErrorMessage(error)}
          action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
        />
      ) : null}
      <ChipField
        {...form.bindField('outcome')}
        label={t('afterCall.outcome')}
        options={outcomes.map((value) => ({ value, label: t(`outcomes.${value}`) }))}
      />
      <TextField
        {...form.bindField('note')}
        label={t('afterCall.note')}
        placeholder={t('afterCall.notePlaceholder')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <FollowUpField {...form.bindField('followUpOn')} savedDay={contact?.followUpOn ?? null} />
    </Sheet>
  );
}
