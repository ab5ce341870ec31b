import { useTranslation } from 'react-i18next';

import { formatCustomValue } from '@/components/customFields/customValues';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ContactChanges } from '@/hooks/useContactEdits';
import { useCustomFields } from '@/hooks/useCustomFields';
import type { ContactEdit } from '@/services/offline/contactEdits';
import { formatDay } from '@/utils/dates';
import { joinDetails } from '@/utils/details';
import { formatPhoneNumber } from '@/utils/phoneNumbers';

const FIELD_NAMES = [
  'firstName',
  'lastName',
  'email',
  'phone',
  'igHandle',
  'fbId',
  'stage',
  'source',
  'followUpOn',
] as const;

interface FieldDescription {
  key: string;
  label: string;
  text: string;
}

interface EditDescriptions {
  /** Returns the label and display text of each field that `values` has. */
  describeFields: (values: ContactChanges) => FieldDescription[];
  describeEdit: (edit: ContactEdit) => string;
}

export function useEditDescriptions(): EditDescriptions {
  const { t } = useTranslation(['sync', 'contacts']);
  const { country } = useWorkspace();
  const customFields = useCustomFields() ?? [];

  function describeFields(values: ContactChanges): FieldDescription[] {
    const texts = {
      ...values,
      phone: values.phone && formatPhoneNumber(values.phone, country),
      stage: values.stage && t(`contacts:stages.${values.stage}`),
      followUpOn: values.followUpOn && formatDay(values.followUpOn),
    };
    const builtIn = FIELD_NAMES.filter((key) => values[key] !== undefined).map((key) => ({
      key,
      label: t(`contacts:fields.${key}`),
      text: texts[key] ?? '',
    }));
    const custom = Object.entries(values.customValues ?? {}).map(([key, value]) => {
      const field = customFields.find(({ id }) => id === key);
      return {
        key,
        label: field?.name ?? t('customField'),
        text: value === null ? '' : formatCustomValue(field, value),
      };
    });
    return [...builtIn, ...custom];
  }

  function describeEdit(edit: ContactEdit): string {
    switch (edit.type) {
      case 'create':
        return joinDetails([
          t('edits.create'),
          ...describeFields(edit.body)
            .filter(({ key }) => !['firstName', 'lastName', 'stage'].includes(key))
            .map(({ text }) => text),
          ...(edit.body.tags ?? []),
        ]);
      case 'update':
        return joinDetails(
          describeFields(edit.body).map(({ label, text }) => `${label}: ${text || t('blank')}`),
        );
      case 'tags': {
        const { add = [], remove = [] } = edit.body;
        return joinDetails([
          add.length > 0 && t('edits.addedTags', { names: add.join(', ') }),
          remove.length > 0 && t('edits.removedTags', { names: remove.join(', ') }),
        ]);
      }
      case 'note':
        return t('edits.note', { text: edit.body.body });
    }
  }

  return { describeFields, describeEdit };
}
