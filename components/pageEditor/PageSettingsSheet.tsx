import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField, URL_INPUT } from '@/components/form/TextField';
import { SLUG_PATTERN } from '@/components/funnels/funnelText';
import type { PageContentOutput } from '@/services/api/generated';

import { type EditorStore, useEditorState } from './editorStore';
import { createFieldBinder } from './fields/fieldBinding';
import { PageImageField } from './fields/PageImageField';
import { LineField } from './fields/TextInputs';

const MAX_DESCRIPTION_LENGTH = 300;

interface PageSettingsSheetProps {
  editor: EditorStore;
  content: PageContentOutput;
}

export function PageSettingsSheet({ editor, content }: PageSettingsSheetProps): ReactNode {
  const { t } = useTranslation(['funnels', 'common']);
  const { openTool, problemCode } = useEditorState(editor);
  const bindField = createFieldBinder({
    values: content,
    onChange: (changes) => editor.updatePage(changes),
  });
  const slugProblemCode = SLUG_PATTERN.test(content.slug) ? problemCode : 'slug_invalid';
  const hasSlugProblem = slugProblemCode !== null && slugProblemCode !== 'title_missing';
  const closeSheet = (): void => editor.setOpenTool(null);
  return (
    <Sheet
      isOpen={openTool === 'settings'}
      onClose={closeSheet}
      title={t('pageSettings.title')}
      footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
    >
      <LineField
        {...bindField('title')}
        label={t('pageSettings.pageTitle')}
        error={content.title.trim() ? undefined : t('problems.title_missing')}
      />
      <LineField
        {...bindField('slug')}
        {...URL_INPUT}
        label={t('pageSettings.slug')}
        hint={t('pageSettings.slugHint')}
        error={hasSlugProblem ? t(`problems.${slugProblemCode}`) : undefined}
      />
      <TextField
        {...bindField('description')}
        label={t('pageSettings.description')}
        hint={t('pageSettings.descriptionHint')}
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <PageImageField {...bindField('shareImageUrl')} label={t('pageSettings.shareImage')} />
      <Card>
        <SwitchRow
          {...bindField('isInNavigation')}
          label={t('pageSettings.isInNavigation')}
          subtitle={t('pageSettings.navigationHint')}
        />
      </Card>
      {content.isInNavigation && (
        <LineField
          {...bindField('navigationLabel')}
          label={t('pageSettings.navigationLabel')}
          placeholder={content.title}
        />
      )}
    </Sheet>
  );
}
