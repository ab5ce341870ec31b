import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Card, RowGroup } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { RichTextField } from '@/components/form/RichTextField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField, URL_INPUT } from '@/components/form/TextField';
import { type Form, useForm } from '@/hooks/useForm';
import { type MediaUpload, useMediaUpload } from '@/hooks/useMediaUpload';
import type { LessonFields, LessonResponse } from '@/services/api/generated';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { isCountUpTo } from '@/utils/counts';
import { MAX_SHORT_TEXT_LENGTH, MAX_URL_LENGTH } from '@/utils/limits';

import { LessonMediaField } from './LessonMediaField';
import {
  type LessonValues,
  VIDEO_SOURCES,
  buildLessonFields,
  buildLessonValues,
} from './lessonValues';

const MAX_DURATION_MIN = 1440;
const PRIVATE_UPLOAD = { isPrivate: true };

interface LessonFormProps {
  title: string;
  lesson?: LessonResponse;
  onSave: (fields: LessonFields) => Promise<unknown>;
}

export function LessonForm({ title, lesson, onSave }: LessonFormProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'lesson' });
  const form = useForm({
    initialValues: buildLessonValues(lesson),
    validationSchema: object({
      title: string().trim().required(t('titleRequired')),
      durationMin: string().test(
        'range',
        t('durationInvalid'),
        (text) => !text || isCountUpTo(text, MAX_DURATION_MIN),
      ),
    }),
    onSubmit: async (values) => {
      await onSave(buildLessonFields(values));
      closeScreen();
      showToast({ message: t('saved') });
    },
  });
  const videoUpload = useMediaUpload(form.bindField('video').onChange, PRIVATE_UPLOAD);
  const fileUpload = useMediaUpload(form.bindField('file').onChange, PRIVATE_UPLOAD);
  const isUploading = videoUpload.isUploading || fileUpload.isUploading;

  async function submitForm(): Promise<void> {
    if (isUploading) showToast({ message: t('stillUploading') });
    else await form.submitForm();
  }

  return (
    <FormScreen
      form={{ ...form, dirty: form.dirty || isUploading, submitForm }}
      title={title}
      submitLabel={t('save')}
    >
      <Section title={t('content')}>
        <Card className="p-3.5">
          <TextField
            {...form.bindField('title')}
            label={t('title')}
            placeholder={t('titlePlaceholder')}
            maxLength={MAX_SHORT_TEXT_LENGTH}
          />
        </Card>
        <RichTextField
          {...form.bindField('body')}
          label={t('body')}
          isLabelHidden
          placeholder={t('bodyPlaceholder')}
        />
      </Section>
      <VideoSection form={form} upload={videoUpload} />
      <FormSection title={t('file.title')}>
        <LessonMediaField {...form.bindField('file')} kind="file" upload={fileUpload} />
      </FormSection>
      <Section title={t('settings')}>
        <RowGroup>
          <TextField
            {...form.bindField('durationMin')}
            label={t('duration')}
            suffix={t('durationUnit')}
            inputMode="numeric"
            className="p-3.5"
          />
          <SwitchRow
            {...form.bindField('isPublished')}
            label={t('isPublished')}
            subtitle={t('isPublishedHint')}
          />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}

function VideoSection({
  form,
  upload,
}: {
  form: Form<LessonValues>;
  upload: MediaUpload;
}): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'lesson.video' });
  return (
    <FormSection title={t('title')}>
      <SegmentedControl
        {...form.bindField('videoSource')}
        label={t('source')}
        options={VIDEO_SOURCES.map((value) => ({ value, label: t(`sources.${value}`) }))}
      />
      {form.values.videoSource === 'upload' ? (
        <LessonMediaField {...form.bindField('video')} kind="video" upload={upload} />
      ) : (
        <TextField
          {...form.bindField('videoUrl')}
          {...URL_INPUT}
          label={t('url')}
          hint={t('urlHint')}
          placeholder={t('urlPlaceholder')}
          maxLength={MAX_URL_LENGTH}
        />
      )}
    </FormSection>
  );
}
