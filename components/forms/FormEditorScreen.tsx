import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { QueryScreen } from '@/components/common/QueryContent';
import { FormScreen } from '@/components/form/FormScreen';
import { getFormOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';

import { FormBuilder } from './FormBuilder';
import { buildFormTemplate, type FormTemplateName } from './formTemplates';
import { type FormEditorOptions, useFormEditor } from './useFormEditor';

export function NewFormScreen(): ReactNode {
  const { t } = useTranslation('forms');
  const { template } = useLocalSearchParams<{ template?: FormTemplateName }>();
  return <FormEditor title={t('newForm')} initialValues={buildFormTemplate(template)} />;
}

export function EditFormScreen(): ReactNode {
  const { t } = useTranslation('forms');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getFormOptions({ path: { form_id: id } }));
  return (
    <QueryScreen query={query} title={t('editForm')} subject={t('detail.subject')}>
      {({ name, fields, entryCount }) => (
        <FormEditor
          title={t('editForm')}
          subtitle={entryCount > 0 ? t('editor.keepsEntries') : undefined}
          formId={id}
          initialValues={{ name, fields }}
        />
      )}
    </QueryScreen>
  );
}

interface FormEditorProps extends Omit<FormEditorOptions, 'onSaved'> {
  title: string;
  subtitle?: string;
}

function FormEditor({ title, subtitle, ...options }: FormEditorProps): ReactNode {
  const { t } = useTranslation('forms');
  const scrollView = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const editor = useFormEditor({ ...options, onSaved: closeScreen });
  return (
    <FormScreen
      scrollRef={scrollView}
      form={editor}
      title={title}
      subtitle={subtitle}
      submitLabel={t('editor.save')}
    >
      <FormBuilder editor={editor} scrollView={scrollView} />
    </FormScreen>
  );
}
