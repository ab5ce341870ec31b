import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { ImageField } from '@/components/form/ImageField';
import { TextField } from '@/components/form/TextField';
import type { CourseResponse, MediaResponse } from '@/services/api/generated';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { AccessSection } from './AccessSection';
import { useCourseForm } from './useCourseForm';

export function CourseForm({ course }: { course?: CourseResponse }): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'form' });
  const form = useCourseForm(course);

  function setCover(media: MediaResponse | null): void {
    void form.setFieldValue('coverMediaId', media?.id ?? null);
    void form.setFieldValue('coverUrl', media?.url ?? null);
  }

  return (
    <FormScreen
      form={form}
      title={t(course ? 'editTitle' : 'newTitle')}
      submitLabel={t(course ? 'save' : 'create')}
    >
      <FormSection title={t('about')}>
        <TextField
          {...form.bindField('title')}
          label={t('title')}
          placeholder={t('titlePlaceholder')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
        <TextField
          {...form.bindField('description')}
          label={t('description')}
          placeholder={t('descriptionPlaceholder')}
          multiline
          maxLength={MAX_LONG_TEXT_LENGTH}
        />
        <ImageField
          label={t('cover')}
          hint={t('coverHint')}
          imageUrl={form.values.coverUrl}
          onChange={setCover}
        />
      </FormSection>
      <AccessSection form={form} savedTagName={course?.accessTag ?? null} />
    </FormScreen>
  );
}
