import { type ReactNode, type RefObject, useMemo, useState } from 'react';
import { Platform, useWindowDimensions, type ViewStyle } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useColors } from '@/context/ThemeContext';
import type { FieldBinding } from '@/hooks/useForm';
import type { Option } from '@/utils/options';
import { buildSearchPatterns, buildSearchText } from '@/utils/searchText';
import { FLOATING_SHADOW, FONTS, RADII, TEXT_STYLES } from '@/utils/theme';

import { DropdownHeader, DropdownOption, NoMatchingOptions } from './DropdownParts';

const MIN_SEARCHABLE_OPTION_COUNT = 25;
const DIALOG_HEIGHT = 440;
const DIALOG_MARGIN = 16;

type DropdownItem<Value> = Option<Value> & { id: string };

interface ThemedDropdownProps<Value> extends FieldBinding<Value> {
  ref: RefObject<IDropdownRef | null>;
  label: string;
  options: Option<Value>[];
  placeholder: string;
}

/** A short list opens below the field on iOS. Any other opens as a dialog with a title. */
export function ThemedDropdown<Value>({
  ref,
  label,
  value,
  onChange,
  error,
  options,
  placeholder,
}: ThemedDropdownProps<Value>): ReactNode {
  const colors = useColors();
  const [search, setSearch] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  // In an edge-to-edge Android window, Dropdown anchors its list one status bar too low.
  const isDialog = isSearchable || Platform.OS === 'android';
  const dialogStyle = useDialogStyle(isSearchable);
  const items = useMemo(
    () =>
      (isSearchable ? moveSelectedToStart(options, value) : options)
        // Dropdown cannot select an item whose value field is null.
        .map((option) => ({ ...option, id: JSON.stringify(option.value) })),
    [isSearchable, options, value],
  );
  return (
    <Dropdown
      // The library's ref type predates React 19, where `current` includes null.
      ref={ref as RefObject<IDropdownRef>}
      accessibilityLabel={label}
      flatListProps={{
        role: 'group',
        accessibilityLabel: label,
        ListEmptyComponent: isSearchable ? NoMatchingOptions : null,
      }}
      data={items}
      labelField="label"
      valueField="id"
      value={items.find((item) => item.value === value) ?? null}
      onChange={(option: DropdownItem<Value>) => onChange(option.value)}
      placeholder={placeholder}
      // The search slot is Dropdown's only fixed area, so it also holds the title.
      search={isDialog}
      searchQuery={isMatchingLabel}
      onChangeText={setSearch}
      renderInputSearch={(onSearch) => (
        <DropdownHeader
          title={label}
          search={isSearchable ? { value: search, onChange: onSearch } : undefined}
          onClose={() => ref.current?.close()}
        />
      )}
      mode={isDialog ? 'modal' : 'default'}
      dropdownPosition={isDialog ? 'bottom' : 'auto'}
      inverted={false}
      backgroundColor={isDialog ? `${colors.scrim}80` : undefined}
      autoScroll={false}
      fontFamily={FONTS.medium}
      activeColor={colors['blue-tint']}
      style={{
        minHeight: 48,
        paddingHorizontal: 12,
        borderRadius: RADII.input,
        borderWidth: 1.5,
        borderColor: error ? colors.red : colors.input,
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
        isDialog && dialogStyle,
      ]}
      selectedTextStyle={[TEXT_STYLES.body, { color: colors.primary }]}
      selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }}
      placeholderStyle={[TEXT_STYLES.body, { color: colors.muted }]}
      renderRightIcon={() => <Icon name="chevron-down" size={18} color="muted" />}
      renderItem={(option: DropdownItem<Value>, isSelected = false) => (
        <DropdownOption label={option.label} isSelected={isSelected} />
      )}
    />
  );
}

function useDialogStyle(isSearchable: boolean): ViewStyle {
  const width = useWindowDimensions().width - 2 * DIALOG_MARGIN;
  const topInset = useSafeAreaInsets().top;
  if (!isSearchable) return { width, maxHeight: DIALOG_HEIGHT };
  // At the top of the screen, the matches stay above the keyboard.
  return { width, height: DIALOG_HEIGHT, marginTop: topInset, marginBottom: 'auto' };
}

function moveSelectedToStart<Value>(options: Option<Value>[], value: Value): Option<Value>[] {
  return [
    ...options.filter((option) => option.value === value),
    ...options.filter((option) => option.value !== value),
  ];
}

function isMatchingLabel(search: string, label: string): boolean {
  const searchText = buildSearchText([label]);
  return buildSearchPatterns(search).every((pattern) => searchText.includes(pattern));
}
