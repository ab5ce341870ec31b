import { type ReactNode, useState } from 'react';
import { type TextInputProps, View } from 'react-native';

import { AppTextInput } from '@/components/common/AppTextInput';
import { EditorFrame } from '@/components/form/EditorFrame';
import { Field, type FieldProps } from '@/components/form/Field';
import type { FieldBinding } from '@/hooks/useForm';
import { splitMergeFields } from '@/utils/mergeFields';
import { TEXT_STYLES } from '@/utils/theme';

import type { MergeFieldProps } from './mergeFields';
import { MergeFieldText } from './MergeFieldText';

const SINGLE_LINE_STYLE = { minHeight: 50, paddingHorizontal: 14 };
const MULTILINE_STYLE = {
  minHeight: 136,
  padding: 14,
  paddingTop: 14,
  lineHeight: TEXT_STYLES.body.lineHeight,
  textAlignVertical: 'top',
} as const;

interface MergeFieldInputProps
  extends
    MergeFieldProps,
    Omit<FieldProps, 'className'>,
    FieldBinding<string>,
    Pick<TextInputProps, 'multiline' | 'maxLength' | 'placeholder' | 'onSelectionChange'> {
  footer?: ReactNode;
  onFocus?: () => void;
}

/** A plain-text input that shows its merge fields as labels while it is not focused. */
export function MergeFieldInput({
  label,
  isLabelHidden,
  hint,
  error,
  scrollRequest,
  value,
  onChange,
  mergeFields,
  footer,
  onFocus,
  ...inputProps
}: MergeFieldInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const showsLabels = !isFocused && splitMergeFields(value).some(({ fieldName }) => fieldName);
  const inputStyle = inputProps.multiline ? MULTILINE_STYLE : SINGLE_LINE_STYLE;
  return (
    <Field {...{ label, isLabelHidden, hint, error, scrollRequest }}>
      <EditorFrame isFocused={isFocused} isInvalid={Boolean(error)} footer={footer}>
        <View>
          <View className={`flex-row ${showsLabels ? 'absolute inset-0' : 'relative'}`}>
            <AppTextInput
              {...inputProps}
              aria-label={label}
              value={value}
              onChangeText={onChange}
              onFocus={() => {
                setIsFocused(true);
                onFocus?.();
              }}
              onBlur={() => setIsFocused(false)}
              style={inputStyle}
            />
          </View>
          {/* The labels cover the input, which still takes the press. */}
          {showsLabels && (
            <View
              aria-hidden
              className="pointer-events-none bg-card p-3.5"
              style={{ minHeight: inputStyle.minHeight }}
            >
              <MergeFieldText text={value} mergeFields={mergeFields} />
            </View>
          )}
        </View>
      </EditorFrame>
    </Field>
  );
}
