import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Field } from '@/components/form/Field';
import { UploadStatus } from '@/components/form/UploadStatus';
import { useAdapters } from '@/context/AdaptersContext';
import type { FieldBinding } from '@/hooks/useForm';
import type { MediaUpload } from '@/hooks/useMediaUpload';
import type { LessonMedia } from '@/services/api/generated';
import { formatFileSize } from '@/utils/fileSize';

const TILES = {
  video: { icon: 'videocam', tone: 'violet' },
  file: { icon: 'document-text', tone: 'amber' },
} as const;

interface LessonMediaFieldProps extends FieldBinding<LessonMedia | null> {
  kind: keyof typeof TILES;
  upload: MediaUpload;
}

export function LessonMediaField({
  kind,
  upload,
  value: media,
  onChange,
}: LessonMediaFieldProps): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const { files } = useAdapters();

  async function pickFile(): Promise<void> {
    upload.startUpload(
      await (kind === 'video' ? files.pickMedia('video') : files.pickDocument(['*/*'])),
    );
  }

  if (media)
    return (
      <View className="flex-row items-center gap-3">
        <IconTile {...TILES[kind]} />
        <View className="flex-1">
          <AppText variant="row" numberOfLines={2}>
            {media.fileName}
          </AppText>
          <AppText variant="secondary">{formatFileSize(media.byteCount)}</AppText>
        </View>
        <IconButton
          icon="trash-outline"
          label={t('common:removeItem', { label: media.fileName })}
          onPress={() => onChange(null)}
        />
      </View>
    );
  const progressLabel = t('lesson.uploading', { percent: Math.floor(upload.progress * 100) });
  return (
    <Field label={t(`lesson.${kind}.title`)} isLabelHidden hint={t(`lesson.${kind}.hint`)}>
      <Button
        label={upload.isUploading ? progressLabel : t(`lesson.${kind}.choose`)}
        icon="cloud-upload-outline"
        variant="tinted"
        isLoading={upload.isUploading}
        onPress={() => void pickFile()}
      />
      <UploadStatus upload={upload} />
    </Field>
  );
}
