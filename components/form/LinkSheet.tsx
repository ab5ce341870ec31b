import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { useForm } from '@/hooks/useForm';
import { normalizeLinkUrl } from '@/utils/richText';

import { TextField, URL_INPUT } from './TextField';

interface Link {
  text: string;
  url: string;
}

interface LinkFormProps {
  /** `url` is empty for a new link. */
  link: Link;
  onSave: (link: Link) => void;
  onRemove: () => void;
}

export function LinkSheet({
  isOpen,
  onClose,
  ...formProps
}: SheetControl & LinkFormProps): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'richText.link' });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(formProps.link.url ? 'editTitle' : 'addTitle')}
    >
      <LinkForm {...formProps} />
    </Sheet>
  );
}

function LinkForm({ link, onSave, onRemove }: LinkFormProps): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'richText.link' });
  const form = useForm({
    initialValues: { url: link.url, text: link.text },
    validate: ({ url }) => (normalizeLinkUrl(url) ? {} : { url: t('invalidUrl') }),
    onSubmit: ({ url, text }) =>
      onSave({ url: normalizeLinkUrl(url) ?? url, text: text || url.trim() }),
  });
  return (
    <>
      <TextField
        {...form.bindField('url')}
        {...URL_INPUT}
        label={t('url')}
        placeholder={t('urlPlaceholder')}
        autoFocus
      />
      <TextField {...form.bindField('text')} label={t('text')} onSubmitEditing={form.submitForm} />
      <Button label={t('save')} onPress={form.submitForm} />
      {link.url ? <Button label={t('remove')} variant="danger" onPress={onRemove} /> : null}
    </>
  );
}
