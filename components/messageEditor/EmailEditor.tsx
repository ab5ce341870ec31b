import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RichTextField, type RichTextHandle } from '@/components/form/RichTextField';
import type { FieldBinding } from '@/hooks/useForm';
import { useTextInsertion } from '@/hooks/useTextInsertion';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { MergeFieldInput } from './MergeFieldInput';
import { explainMergeField, MARKETING_MERGE_FIELDS, type MergeFieldProps } from './mergeFields';
import { PersonalizeButton } from './PersonalizeButton';

interface EmailEditorProps extends Partial<MergeFieldProps> {
  subject: FieldBinding<string>;
  /** An HTML fragment, as RichTextField takes it, unless `plainText` is given. */
  body: FieldBinding<string>;
  plainText?: { maxLength: number };
}

/** The subject and body of an email. A merge field goes into the last focused one. */
export function EmailEditor({
  subject,
  body,
  plainText,
  mergeFields = MARKETING_MERGE_FIELDS,
}: EmailEditorProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'messageEditor' });
  const richTextEditor = useRef<RichTextHandle>(null);
  const insertions = { subject: useTextInsertion(subject), body: useTextInsertion(body) };
  const [focusedName, setFocusedName] = useState<keyof typeof insertions>('body');

  function insertMergeField(mergeField: string): void {
    if (focusedName === 'body' && !plainText) richTextEditor.current?.insertText(mergeField);
    else insertions[focusedName].insertText(mergeField);
  }

  const bodyProps = {
    ...body,
    label: t('body'),
    placeholder: t('emailPlaceholder'),
    onFocus: () => setFocusedName('body'),
    footer: <PersonalizeButton mergeFields={mergeFields} onInsert={insertMergeField} />,
  };
  return (
    <View className="gap-3">
      <MergeFieldInput
        {...subject}
        label={t('subject')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        mergeFields={mergeFields}
        onFocus={() => setFocusedName('subject')}
        onSelectionChange={insertions.subject.onSelectionChange}
      />
      {plainText ? (
        <MergeFieldInput
          {...bodyProps}
          multiline
          maxLength={plainText.maxLength}
          mergeFields={mergeFields}
          onSelectionChange={insertions.body.onSelectionChange}
        />
      ) : (
        <RichTextField
          {...bodyProps}
          ref={richTextEditor}
          isLabelHidden
          hint={explainMergeField(body.value)}
        />
      )}
    </View>
  );
}
