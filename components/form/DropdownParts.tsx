import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SearchBar } from '@/components/common/SearchBar';
import { SheetTitle } from '@/components/common/Sheet';
import { ColorScope, useColors } from '@/context/ThemeContext';
import type { FieldBinding } from '@/hooks/useForm';

interface DropdownHeaderProps {
  title: string;
  search?: FieldBinding<string>;
  onClose: () => void;
}

/** It is in a Modal, outside the view that defines the color variables. */
export function DropdownHeader({ title, search, onClose }: DropdownHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ColorScope colors={useColors()} className="gap-2 px-3.5 pb-2 pt-1">
      <SheetTitle title={title} onClose={onClose} />
      {search && <SearchBar {...search} placeholder={t('actions.search')} />}
    </ColorScope>
  );
}

export function DropdownOption({
  label,
  isSelected,
}: {
  label: string;
  isSelected: boolean;
}): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2 px-3.5 py-2">
      <AppText color={isSelected ? 'blue' : 'primary'} className="flex-1">
        {label}
      </AppText>
      {isSelected && <Icon name="checkmark" size={18} color="blue" />}
    </View>
  );
}

export function NoMatchingOptions(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText color="secondary" className="p-6 text-center">
      {t('form.noOptions')}
    </AppText>
  );
}
