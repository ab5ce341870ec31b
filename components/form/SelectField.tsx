import { type ReactNode, type RefObject, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';
import type { FieldBinding } from '@/hooks/useForm';
import type { Option } from '@/utils/options';
import { FLOATING_SHADOW, FONTS, RADII, TEXT_STYLES } from '@/utils/theme';

import { Field, type FieldProps } from './Field';

const MIN_SEARCHABLE_OPTION_COUNT = 25;
const DIALOG_HEIGHT = 380;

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
          onPress={() => dropdown.current?.open()}
          className="absolute inset-0 rounded-input border-accent active:border-[1.5px]"
        />
      </View>
    </Field>
  );
}

/** The list is in a native modal, where class names have no color variables. */
function ThemedDropdown<Value>({
  ref,
  value,
  onChange,
  options,
  placeholder,
  ...field
}: SelectFieldProps<Value> & { ref: RefObject<IDropdownRef | null> }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  // In an edge-to-edge Android window, Dropdown anchors its list one status bar too low.
  const isDialog = isSearchable || Platform.OS === 'android';
  // Dropdown cannot select an item whose value field is null.
  const items = useMemo(
    () => options.map((option) => ({ ...option, id: JSON.stringify(option.value) })),
    [options],
  );
  return (
    <Dropdown
      ref={ref}
      accessibilityLabel={field.label}
      flatListProps={{ role: 'group', accessibilityLabel: field.label }}
      data={items}
      labelField="label"
      valueField="id"
      value={items.find((item) => item.value === value) ?? null}
      onChange={(option: Option<Value>) => onChange(option.value)}
      placeholder={placeholder}
      search={isSearchable}
      searchPlaceholder={t('actions.search')}
      searchPlaceholderTextColor={colors.muted}
      mode={isDialog ? 'modal' : 'default'}
      backgroundColor={isDialog ? `${colors.scrim}80` : undefined}
      autoScroll={false}
      fontFamily={FONTS.medium}
      activeColor={colors['blue-tint']}
      style={{
        minHeight: 48,
        paddingHorizontal: 12,
        borderRadius: RADII.input,
        borderWidth: 1.5,
        borderColor: field.error ? colors.red : colors.input,
        backgroundColor: colors.input,
      }}
      containerStyle={[
        {
          overflow: 'hidden',
          borderRadius: RADII.card,
          borderWidth: 1,
          borderColor: colors.border,
          backgroundColor: colors.card,
          boxShadow: FLOATING_SHADOW,
        },
        isDialog && { maxHeight: DIALOG_HEIGHT },
        isSearchable && { height: DIALOG_HEIGHT },
      ]}
      selectedTextStyle={[TEXT_STYLES.body, { color: colors.primary }]}
      selectedTextProps={{ numberOfLines: 1 }}
      placeholderStyle={[TEXT_STYLES.body, { color: colors.muted }]}
      inputSearchStyle={{
        borderRadius: RADII.input,
        borderWidth: 0,
        backgroundColor: colors.input,
        color: colors.primary,
        fontSize: TEXT_STYLES.body.fontSize,
      }}
      renderRightIcon={() => <Icon name="chevron-down" size={18} color="muted" />}
      renderItem={(option: Option<Value>, isSelected) => (
        <View
          style={{
            minHeight: 44,
            justifyContent: 'center',
            paddingHorizontal: 12,
            paddingVertical: 8,
          }}
        >
          <AppText color={isSelected ? 'blue' : 'primary'}>{option.label}</AppText>
        </View>
      )}
    />
  );
}
