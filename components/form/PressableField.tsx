import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';

import { Field, type FieldProps } from './Field';

interface PressableFieldProps extends FieldProps {
  text: string | null;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input and opens a picker. */
export function PressableField({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  ...field
}: PressableFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <View
        className={`flex-row items-center rounded-input border-[1.5px] bg-input ${field.error ? 'border-red' : 'border-input'}`}
      >
        <Touchable
          aria-label={`${field.label}: ${text || placeholder}`}
          onPress={() => onPress()}
          className="min-h-[45px] flex-1 flex-row items-center gap-2 px-3"
        >
          {icon && <Icon name={icon} size={18} color="muted" />}
          <AppText color={text ? 'primary' : 'muted'} numberOfLines={1} className="flex-1">
            {text || placeholder}
          </AppText>
        </Touchable>
        {text && onClear ? (
          <IconButton
            icon="close-circle"
            label={t('removeItem', { label: field.label })}
            color="muted"
            onPress={onClear}
          />
        ) : null}
      </View>
    </Field>
  );
}
