import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { UploadStatus } from '@/components/form/UploadStatus';
import { useAdapters } from '@/context/AdaptersContext';
import { useMediaUpload } from '@/hooks/useMediaUpload';

import { type BlockFieldsProps, createFieldBinder } from './fieldBinding';
import { OptionRow } from './OptionRows';
import { getMediaPath, PageImageField } from './PageImageField';
import { LineField, LinkField } from './TextInputs';

export function ImageFields(props: BlockFieldsProps<'image'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  const { shape } = props.values;
  return (
    <>
      <PageImageField {...bindField('url')} label={t('photo')} />
      <OptionRow
        {...bindField('shape')}
        label={t('shape')}
        options={['rounded', 'sharp', 'arch', 'circle', 'banner']}
      />
      {shape !== 'circle' && (
        <OptionRow
          {...bindField('ratio')}
          label={t('ratio')}
          options={['panorama', 'wide', 'landscape', 'square', 'portrait']}
        />
      )}
      {shape !== 'banner' && (
        <OptionRow
          {...bindField('size')}
          label={t('size')}
          options={['small', 'medium', 'large']}
        />
      )}
      <LineField {...bindField('alt')} label={t('alt')} hint={t('altHint')} />
    </>
  );
}

export function VideoFields(props: BlockFieldsProps<'video'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  const { files } = useAdapters();
  const url = bindField('url');
  const upload = useMediaUpload((media) => url.onChange(getMediaPath(media)));
  const isUploaded = url.value.startsWith('/media/');
  return (
    <>
      <Button
        label={t(isUploaded ? 'replaceVideo' : 'uploadVideo')}
        icon="cloud-upload-outline"
        variant="tinted"
        isLoading={upload.isUploading}
        onPress={() => void files.pickMedia('video').then(upload.startUpload)}
      />
      <UploadStatus upload={upload} />
      {isUploaded ? (
        <Notice
          tone="green"
          icon="checkmark-circle-outline"
          message={t('videoUploaded')}
          action={{ label: t('removeVideo'), onPress: () => url.onChange('') }}
        />
      ) : (
        <LinkField {...url} label={t('videoLink')} hint={t('videoLinkHint')} />
      )}
      <PageImageField {...bindField('posterUrl')} label={t('poster')} />
      <LineField {...bindField('caption')} label={t('caption')} />
    </>
  );
}
