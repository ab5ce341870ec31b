import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { FormScreen } from '@/components/form/FormScreen';
import { EmailEditor } from '@/components/messageEditor/EmailEditor';
import { type MergeFieldProps, validateWording } from '@/components/messageEditor/mergeFields';
import { TextMessageEditor } from '@/components/messageEditor/TextMessageEditor';
import { useForm } from '@/hooks/useForm';
import type { BookingMessageResponse } from '@/services/api/generated';
import { updateBookingMessageMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

import { MessagePreview } from './MessagePreview';
import { isSameText } from './messageText';

const MAX_EMAIL_BODY_LENGTH = 2000;
const MAX_TEXT_BODY_LENGTH = 320;

interface BookingMessageFormProps extends MergeFieldProps {
  message: BookingMessageResponse;
}

export function BookingMessageForm({
  message: { kind, text, defaultText },
  mergeFields,
}: BookingMessageFormProps): ReactNode {
  const { t } = useTranslation(['appointments', 'common']);
  const isEmail = kind !== 'reminder_text';
  const saveMessage = useMutation(updateBookingMessageMutation());
  const form = useForm({
    initialValues: text,
    validate: ({ subject = '', body }) => ({
      ...(isEmail && validateWording('subject', subject, mergeFields)),
      ...validateWording('body', body, mergeFields),
    }),
    onSubmit: async (body) => {
      await saveMessage.mutateAsync({ path: { kind }, body });
      showToast({ message: t('messages.saved') });
      closeScreen();
    },
  });
  const editorProps = { body: form.bindField('body'), mergeFields };

  return (
    <FormScreen
      form={form}
      title={t(`messages.kinds.${kind}.title`)}
      subtitle={t(`messages.kinds.${kind}.subtitle`)}
      submitLabel={t('common:actions.save')}
    >
      <Section title={t('messages.wording')}>
        {isEmail ? (
          <EmailEditor
            {...editorProps}
            subject={form.bindField('subject')}
            plainText={{ maxLength: MAX_EMAIL_BODY_LENGTH }}
          />
        ) : (
          <TextMessageEditor {...editorProps} maxLength={MAX_TEXT_BODY_LENGTH} />
        )}
      </Section>
      <MessagePreview kind={kind} text={form.values} />
      {!isSameText(form.values, defaultText) && (
        <Button
          label={t('messages.restore')}
          icon="refresh"
          variant="link"
          onPress={() => void form.setValues(defaultText)}
        />
      )}
    </FormScreen>
  );
}
