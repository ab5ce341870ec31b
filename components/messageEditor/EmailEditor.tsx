import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { RichTextField, type RichTextHandle } from '@/components/form/RichTextField';
import { TextField } from '@/components/form/TextField';
import type { FieldBinding } from '@/hooks/useForm';
import { useTextInsertion } from '@/hooks/useTextInsertion';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { explainMergeField } from './mergeFields';
import { PersonalizeButton } from './PersonalizeButton';

interface EmailEditorProps {
  subject: FieldBinding<string>;
  /** An HTML fragment, as RichTextField takes it. */
  body: FieldBinding<string>;
}

/** The subject and body of a marketing email. A merge field goes into the last focused one. */
export function EmailEditor({ subject, body }: EmailEditorProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'messageEditor' });
  const bodyEditor = useRef<RichTextHandle>(null);
  const subjectInsertion = useTextInsertion(subject);
  const [focusedName, setFocusedName] = useState<keyof EmailEditorProps>('body');

  function insertMergeField(mergeField: string): void {
    if (focusedName === 'subject') subjectInsertion.insertText(mergeField);
    else bodyEditor.current?.insertText(mergeField);
  }

  return (
    <View className="gap-2">
      <Card className="p-3.5">
        <TextField
          {...subject}
          label={t('subject')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          onFocus={() => setFocusedName('subject')}
          onSelectionChange={subjectInsertion.onSelectionChange}
        />
      </Card>
      <RichTextField
        {...body}
        ref={bodyEditor}
        label={t('body')}
        isLabelHidden
        hint={explainMergeField(body.value + subject.value)}
        placeholder={t('emailPlaceholder')}
        onFocus={() => setFocusedName('body')}
        footer={<PersonalizeButton onInsert={insertMergeField} />}
      />
    </View>
  );
}
