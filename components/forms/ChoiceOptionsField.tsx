import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/AddButton';
import { IconButton } from '@/components/common/IconButton';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import type { FieldBinding } from '@/hooks/useForm';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { MAX_OPTION_COUNT } from './formFields';

export function ChoiceOptionsField({
  value: options,
  onChange,
}: FieldBinding<string[]>): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  return (
    <Field label={t('question.options')}>
      {options.map((option, index) => {
        const label = t('question.option', { position: index + 1 });
        return (
          <View key={index} className="flex-row items-center gap-1">
            <TextField
              label={label}
              isLabelHidden
              placeholder={label}
              value={option}
              onChange={(text) =>
                onChange(options.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
              maxLength={MAX_SHORT_TEXT_LENGTH}
              className="flex-1"
            />
            <IconButton
              icon="close"
              label={t('common:removeItem', { label })}
              isDisabled={options.length === 1}
              onPress={() => onChange(options.filter((_, otherIndex) => otherIndex !== index))}
            />
          </View>
        );
      })}
      {options.length < MAX_OPTION_COUNT && (
        <AddButton label={t('question.addOption')} onPress={() => onChange([...options, ''])} />
      )}
    </Field>
  );
}
