import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchBarProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  /** Usually the IconButton that opens the filter sheet. */
  action?: ReactNode;
}

export function SearchBar({
  value,
  onChange,
  placeholder,
  autoFocus,
  action,
}: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-button border border-border bg-input pl-3">
      <Icon name="search" size={18} color="muted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="search"
        style={{ minHeight: 44, paddingHorizontal: 8 }}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label={t('clearSearch')} onPress={() => onChange('')} />
      )}
      {action}
    </View>
  );
}
