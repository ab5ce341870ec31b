import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { type TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/AppTextInput';
import type { FieldBinding } from '@/hooks/useForm';

import { Field, type FieldProps } from './Field';
import { FormLayoutContext } from './FormLayoutContext';

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
export const URL_INPUT = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export interface TextFieldProps
  extends FieldProps, FieldBinding<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  /** A unit after the text, such as "USD". */
  suffix?: string;
}

/** The return key moves to the next field, unless `onSubmitEditing` is given. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  scrollRequest,
  className,
  onChange,
  suffix,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const input = useRef<TextInput>(null);
  const inputs = use(FormLayoutContext)?.inputs;
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    const mountedInput = input.current;
    if (!mountedInput) return;
    inputs?.add(mountedInput);
    return () => void inputs?.delete(mountedInput);
  }, [inputs]);

  function focusNextInput(): void {
    const orderedInputs = [...(inputs ?? [])];
    const nextInput =
      orderedInputs[orderedInputs.findIndex((other) => other === input.current) + 1];
    if (nextInput) nextInput.focus();
    else input.current?.blur();
  }

  const returnKeyProps: TextInputProps = inputProps.multiline
    ? {}
    : {
        returnKeyType: inputs && !inputProps.onSubmitEditing ? 'next' : 'done',
        submitBehavior: 'submit',
        onSubmitEditing: focusNextInput,
      };
  const validBorder = isFocused ? 'border-accent' : 'border-input';
  return (
    <Field {...{ label, isLabelHidden, hint, error, scrollRequest, className }}>
      <View
        className={`flex-row items-center rounded-input border-[1.5px] bg-input ${error ? 'border-red' : validBorder}`}
      >
        <AppTextInput
          ref={input}
          aria-label={label}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            { minHeight: 45, paddingHorizontal: 12 },
            inputProps.multiline && {
              minHeight: 104,
              paddingTop: 12,
              paddingBottom: 12,
              textAlignVertical: 'top',
            },
            style,
          ]}
          {...returnKeyProps}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="label" color="muted" className="pr-3">
            {suffix}
          </AppText>
        ) : null}
      </View>
    </Field>
  );
}
