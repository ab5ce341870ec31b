import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControl } from '@/components/common/Sheet';

import { FormBuilder } from './FormBuilder';
import { buildFormTemplate, type FormTemplateName } from './formTemplates';
import { type FormEditorOptions, useFormEditor } from './useFormEditor';

interface NewFormSheetProps extends SheetControl, Pick<FormEditorOptions, 'onSaved'> {
  templateName: FormTemplateName;
}

/** The form builder above another screen. A dismissed sheet keeps its draft until it unmounts. */
export function NewFormSheet({
  isOpen,
  onClose,
  templateName,
  onSaved,
}: NewFormSheetProps): ReactNode {
  const { t } = useTranslation('forms');
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const editor = useFormEditor({ initialValues: buildFormTemplate(templateName), onSaved });
  return (
    <Sheet
      scrollRef={scrollView}
      isOpen={isOpen}
      onClose={onClose}
      title={t('newForm')}
      isTall
      footer={
        <Button
          label={t('editor.save')}
          isLoading={editor.isSubmitting}
          onPress={editor.submitForm}
        />
      }
    >
      <FormBuilder editor={editor} scrollView={scrollView} />
    </Sheet>
  );
}
