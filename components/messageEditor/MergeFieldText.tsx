import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { splitMergeFields } from '@/utils/mergeFields';

import { findMergeField, type MergeFieldProps } from './mergeFields';

const NO_BREAK_SPACE = '\u00A0';

/** Shows `text` with each known merge field as a tinted label. */
export function MergeFieldText({
  text,
  mergeFields,
}: MergeFieldProps & { text: string }): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'messageEditor.fields' });
  return (
    <AppText>
      {splitMergeFields(text).map((token, index) => {
        const field = findMergeField(token.fieldName, mergeFields);
        if (!field) return token.text;
        return (
          <AppText key={index} variant="label" color="blue" className="rounded-badge bg-blue-tint">
            {` ${t(field)} `.replaceAll(' ', NO_BREAK_SPACE)}
          </AppText>
        );
      })}
    </AppText>
  );
}
