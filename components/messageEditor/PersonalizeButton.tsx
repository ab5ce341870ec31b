import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ChipGroup, ToggleChip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { TextField } from '@/components/form/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatMergeField } from '@/utils/mergeFields';

import {
  CONTACT_MERGE_FIELDS,
  findMergeField,
  type MergeField,
  type MergeFieldProps,
} from './mergeFields';

const MAX_FALLBACK_LENGTH = 40;

interface PersonalizeProps extends MergeFieldProps {
  onInsert: (mergeField: string) => void;
}

export function PersonalizeButton({ mergeFields, onInsert }: PersonalizeProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'messageEditor' });
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={t('personalize')}
        onPress={sheet.onOpen}
        className="min-h-11 flex-row items-center gap-0.5"
      >
        <Icon name="add" size={16} color="blue" />
        <AppText variant="label" color="blue">
          {t('personalize')}
        </AppText>
      </Touchable>
      <Sheet {...sheet} title={t('personalize')}>
        <MergeFieldForm
          mergeFields={mergeFields}
          onInsert={(mergeField) => {
            sheet.onClose();
            onInsert(mergeField);
          }}
        />
      </Sheet>
    </>
  );
}

function MergeFieldForm({ mergeFields, onInsert }: PersonalizeProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'messageEditor' });
  const [selectedField, setSelectedField] = useState<MergeField>('first_name');
  const [fallbacks, setFallbacks] = useState<Partial<Record<MergeField, string>>>({
    first_name: t('firstNameFallback'),
  });
  const fallback = fallbacks[selectedField] ?? '';
  return (
    <>
      <AppText color="secondary">{t('personalizeHint')}</AppText>
      <ChipGroup>
        {mergeFields.map((field) => (
          <ToggleChip
            key={field}
            label={t(`fields.${field}`)}
            isSelected={field === selectedField}
            onPress={() => setSelectedField(field)}
          />
        ))}
      </ChipGroup>
      {findMergeField(selectedField, CONTACT_MERGE_FIELDS) && (
        <TextField
          label={t('fallback')}
          hint={t('fallbackHint')}
          value={fallback}
          onChange={(text) => setFallbacks({ ...fallbacks, [selectedField]: text })}
          maxLength={MAX_FALLBACK_LENGTH}
          autoCapitalize="none"
        />
      )}
      <Button
        label={t('insert')}
        onPress={() => onInsert(formatMergeField(selectedField, fallback))}
      />
    </>
  );
}
