import { t } from 'i18next';

import type { FormUpdate } from '@/services/api/generated';

export type FormTemplateName = 'intake' | 'signup' | 'blank';

export function buildFormTemplate(templateName: FormTemplateName | undefined): FormUpdate {
  switch (templateName) {
    case 'intake':
      return {
        name: t('forms:templates.intake'),
        fields: [
          { key: 'goal', type: 'long_text', label: t('forms:templates.goal'), required: true },
          { key: 'background', type: 'long_text', label: t('forms:templates.background') },
        ],
      };
    case 'signup':
      return {
        name: t('forms:templates.signup'),
        fields: [
          {
            key: 'first_name',
            type: 'text',
            label: t('forms:contactFields.first_name'),
            required: true,
            contactField: 'first_name',
          },
          {
            key: 'email',
            type: 'email',
            label: t('forms:contactFields.email'),
            required: true,
            contactField: 'email',
          },
        ],
      };
    default:
      return { name: '', fields: [] };
  }
}
