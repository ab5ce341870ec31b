import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import { useTextInsertion } from '@/hooks/useTextInsertion';
import type {
  BookingMergeField,
  BookingMessageResponse,
  BookingMessageText,
} from '@/services/api/generated';
import { updateBookingMessageMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { formatMergeField } from '@/utils/mergeFields';

import { MessagePreview } from './MessagePreview';
import { isSameText } from './messageText';

type FieldName = keyof BookingMessageText;

interface BookingMessageFormProps {
  message: BookingMessageResponse;
  mergeFields: BookingMergeField[];
}

export function BookingMessageForm({
  message: { kind, text, defaultText },
  mergeFields,
}: BookingMessageFormProps): ReactNode {
  const { t } = useTranslation(['appointments', 'common']);
  const isEmail = kind !== 'reminder_text';
  const [focusedName, setFocusedName] = useState<FieldName>('body');
  const saveMessage = useMutation(updateBookingMessageMutation());
  const requiredText = string().trim().required(t('common:form.required'));
  const form = useForm({
    initialValues: text,
    validationSchema: object({ subject: isEmail ? requiredText : string(), body: requiredText }),
    onSubmit: async (body) => {
      await saveMessage.mutateAsync({ path: { kind }, body });
      showToast({ message: t('messages.saved') });
      closeScreen();
    },
  });
  const insertions = {
    subject: useTextInsertion(form.bindField('subject')),
    body: useTextInsertion(form.bindField('body')),
  };

  function bindTextField(name: FieldName): TextFieldProps {
    return {
      ...form.bindField(name),
      label: t(`messages.${name}Label`),
      onFocus: () => setFocusedName(name),
      onSelectionChange: insertions[name].onSelectionChange,
    };
  }

  return (
    <FormScreen
      form={form}
      title={t(`messages.kinds.${kind}.title`)}
      subtitle={t(`messages.kinds.${kind}.subtitle`)}
      submitLabel={t('common:actions.save')}
    >
      <FormSection title={t('messages.wording')}>
        {isEmail && <TextField {...bindTextField('subject')} />}
        <TextField {...bindTextField('body')} multiline />
        <Field label={t('messages.insert')} hint={t('messages.fallbackHint')}>
          <ChipGroup>
            {mergeFields.map((mergeField) => (
              <Chip
                key={mergeField}
                label={t(`messages.fields.${mergeField}`)}
                variant="tinted"
                onPress={() => insertions[focusedName].insertText(formatMergeField(mergeField))}
              />
            ))}
          </ChipGroup>
        </Field>
      </FormSection>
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
