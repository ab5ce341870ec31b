import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { IDropdownRef } from 'react-native-element-dropdown';

import { Touchable } from '@/components/common/Touchable';
import type { FieldBinding } from '@/hooks/useForm';
import type { Option } from '@/utils/options';

import { Field, type FieldProps } from './Field';
import { ThemedDropdown } from './ThemedDropdown';

interface SelectFieldProps<Value> extends FieldProps, FieldBinding<Value> {
  options: Option<Value>[];
  placeholder?: string;
}

/** A button covers Dropdown's trigger, which has no role, announces no value and is one line tall. */
export function SelectField<Value extends string | number | null>(
  props: SelectFieldProps<Value>,
): ReactNode {
  const { t } = useTranslation();
  const dropdown = useRef<IDropdownRef>(null);
  const { label, value, options, placeholder = t('form.choose') } = props;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Field {...props}>
      <View>
        <View accessibilityElementsHidden importantForAccessibility="no-hide-descendants">
          <ThemedDropdown {...props} ref={dropdown} placeholder={placeholder} />
        </View>
        <Touchable
          aria-label={`${label}: ${selectedOption?.label ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            dropdown.current?.open();
          }}
          className="absolute inset-0 rounded-input border-accent active:border-[1.5px]"
        />
      </View>
    </Field>
  );
}
