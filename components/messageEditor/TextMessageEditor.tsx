import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_BODY_LENGTHS } from '@/components/channels/messageLimits';
import { AppTextInput } from '@/components/common/AppTextInput';
import { SmsCounter } from '@/components/conversation/SmsCounter';
import { EditorFrame } from '@/components/form/EditorFrame';
import { Field } from '@/components/form/Field';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { FieldBinding } from '@/hooks/useForm';
import { useTextInsertion } from '@/hooks/useTextInsertion';
import { substituteMergeFields } from '@/utils/mergeFields';
import { TEXT_STYLES } from '@/utils/theme';

import { getExampleValues } from './mergeFields';
import { MergeFieldText } from './MergeFieldText';
import { OptOutHint } from './OptOutHint';
import { PersonalizeButton } from './PersonalizeButton';

const MIN_INPUT_HEIGHT = 136;

/** The body of a marketing text, with merge fields and a live segment count. */
export function TextMessageEditor({ body }: { body: FieldBinding<string> }): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'messageEditor' });
  const [isFocused, setIsFocused] = useState(false);
  const { onSelectionChange, insertText } = useTextInsertion(body);
  const exampleText = substituteMergeFields(body.value, getExampleValues(useWorkspace().name));
  const hasMergeFields = exampleText !== body.value;
  const showsFieldLabels = hasMergeFields && !isFocused;
  return (
    <>
      <Field
        label={t('body')}
        isLabelHidden
        hint={hasMergeFields ? t('lengthHint') : undefined}
        error={body.error}
        scrollRequest={body.scrollRequest}
      >
        <EditorFrame
          isFocused={isFocused}
          isInvalid={Boolean(body.error)}
          footer={
            <>
              <PersonalizeButton onInsert={insertText} />
              <View className="flex-1 py-2">
                <SmsCounter text={exampleText} />
              </View>
            </>
          }
        >
          <View>
            <View className={`flex-row ${showsFieldLabels ? 'absolute inset-0' : 'relative'}`}>
              <AppTextInput
                multiline
                aria-label={t('body')}
                placeholder={t('textPlaceholder')}
                maxLength={MAX_BODY_LENGTHS.sms}
                value={body.value}
                onChangeText={body.onChange}
                onSelectionChange={onSelectionChange}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={{
                  minHeight: MIN_INPUT_HEIGHT,
                  padding: 14,
                  paddingTop: 14,
                  lineHeight: TEXT_STYLES.body.lineHeight,
                  textAlignVertical: 'top',
                }}
              />
            </View>
            {/* The labels cover the input, which still takes the press. */}
            {showsFieldLabels && (
              <View
                aria-hidden
                className="pointer-events-none bg-card p-3.5"
                style={{ minHeight: MIN_INPUT_HEIGHT }}
              >
                <MergeFieldText text={body.value} />
              </View>
            )}
          </View>
        </EditorFrame>
      </Field>
      <OptOutHint {...body} />
    </>
  );
}
