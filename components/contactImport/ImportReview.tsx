import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { FormScroll } from '@/components/form/FormScroll';
import { useImportCacheWriter } from '@/hooks/useContactImport';
import { useCustomFields } from '@/hooks/useCustomFields';
import { useForm } from '@/hooks/useForm';
import type { ContactImportResponse, ImportOptions } from '@/services/api/generated';
import { startContactImportMutation } from '@/services/api/generated/@tanstack/react-query.gen';

import { ColumnSection } from './ColumnSection';
import { DateOrderField } from './DateOrderField';
import { DiscardImportButton } from './DiscardImportButton';
import { EncodingField } from './EncodingField';
import { findAmbiguousDateColumn, hasEmailConsentColumn } from './importColumns';
import { ImportHeader } from './ImportHeader';
import { OptionsSection } from './OptionsSection';
import { PreviewCounts } from './PreviewCounts';
import { StageSection } from './StageSection';

const DEFAULT_OPTIONS: Required<ImportOptions> = {
  dateOrder: null,
  stageByValue: {},
  isEveryoneUnsubscribed: false,
  tags: [],
  startsAutomations: false,
};

export function ImportReview({ draft }: { draft: ContactImportResponse }): ReactNode {
  const { t } = useTranslation('imports');
  const { columns, preview } = draft;
  const customFields = useCustomFields() ?? [];
  const startImport = useMutation({
    ...startContactImportMutation(),
    onSuccess: useImportCacheWriter(),
  });
  const ambiguousDateColumn = findAmbiguousDateColumn(columns, customFields);
  const asksAboutConsent = !hasEmailConsentColumn(columns);
  const form = useForm({
    initialValues: DEFAULT_OPTIONS,
    validate: ({ dateOrder }) =>
      ambiguousDateColumn && !dateOrder
        ? { dateOrder: t('errors.import_date_order_required') }
        : {},
    onSubmit: (options) =>
      startImport.mutateAsync({
        path: { import_id: draft.id },
        body: {
          ...options,
          isEveryoneUnsubscribed: asksAboutConsent && options.isEveryoneUnsubscribed,
        },
      }),
  });
  const startLabel =
    preview?.rowCount === draft.rowCount
      ? t('review.start', { count: preview.newCount + preview.mergedCount })
      : t('review.startUncounted');

  return (
    <Screen>
      <ImportHeader
        title={t('titles.draft')}
        stepNumber={2}
        detail={draft.fileName}
        actions={<DiscardImportButton importId={draft.id} />}
      />
      <FormScroll
        footer={
          <Button label={startLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
        }
      >
        <PreviewCounts draft={draft} />
        {ambiguousDateColumn && (
          <DateOrderField {...form.bindField('dateOrder')} column={ambiguousDateColumn} />
        )}
        <ColumnSection draft={draft} customFields={customFields} />
        <StageSection
          {...form.bindField('stageByValue')}
          stageValues={preview?.stageValues ?? []}
        />
        <OptionsSection form={form} asksAboutConsent={asksAboutConsent} />
        <EncodingField draft={draft} />
      </FormScroll>
    </Screen>
  );
}
