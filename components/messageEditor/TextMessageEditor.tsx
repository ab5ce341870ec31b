import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_BODY_LENGTHS } from '@/components/channels/messageLimits';
import { SmsCounter } from '@/components/conversation/SmsCounter';
import type { FieldBinding } from '@/hooks/useForm';
import { useTextInsertion } from '@/hooks/useTextInsertion';
import { substituteMergeFields } from '@/utils/mergeFields';

import { MergeFieldInput } from './MergeFieldInput';
import { MARKETING_MERGE_FIELDS, type MergeFieldProps } from './mergeFields';
import { OptOutHint } from './OptOutHint';
import { PersonalizeButton } from './PersonalizeButton';
import { useExampleValues } from './useExampleValues';

interface TextMessageEditorProps extends Partial<MergeFieldProps> {
  body: FieldBinding<string>;
  maxLength?: number;
}

/** The body of a text, with merge fields and a live segment count. */
export function TextMessageEditor({
  body,
  mergeFields = MARKETING_MERGE_FIELDS,
  maxLength = MAX_BODY_LENGTHS.sms,
}: TextMessageEditorProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'messageEditor' });
  const { onSelectionChange, insertText } = useTextInsertion(body);
  const exampleText = substituteMergeFields(body.value, useExampleValues());
  return (
    <>
      <MergeFieldInput
        {...body}
        multiline
        label={t('body')}
        isLabelHidden
        hint={exampleText === body.value ? undefined : t('lengthHint')}
        placeholder={t('textPlaceholder')}
        maxLength={maxLength}
        mergeFields={mergeFields}
        onSelectionChange={onSelectionChange}
        footer={
          <>
            <PersonalizeButton mergeFields={mergeFields} onInsert={insertText} />
            <View className="flex-1 py-2">
              <SmsCounter text={exampleText} />
            </View>
          </>
        }
      />
      <OptOutHint {...body} />
    </>
  );
}
