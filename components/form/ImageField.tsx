import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { useAdapters } from '@/context/AdaptersContext';
import { useMediaUpload } from '@/hooks/useMediaUpload';
import type { MediaResponse } from '@/services/api/generated';
import { RADII } from '@/utils/theme';

import { Field, type FieldProps } from './Field';
import { UploadStatus } from './UploadStatus';

const PREVIEW_SIZE = 56;

interface ImageFieldProps extends FieldProps {
  imageUrl: string | null;
  /** Receives the uploaded image, or null when the user removes it. */
  onChange: (media: MediaResponse | null) => void;
}

export function ImageField({ imageUrl, onChange, ...field }: ImageFieldProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const upload = useMediaUpload(onChange);
  return (
    <Field {...field}>
      <View className="flex-row items-center gap-3">
        {imageUrl ? (
          <Image
            source={imageUrl}
            accessibilityLabel={field.label}
            style={{ width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: RADII.button }}
          />
        ) : (
          <IconTile icon="image-outline" tone="slate" size={PREVIEW_SIZE} />
        )}
        <Button
          label={t(imageUrl ? 'upload.replace' : 'upload.choosePhoto')}
          variant="tinted"
          isLoading={upload.isUploading}
          onPress={() => void files.pickMedia('image').then(upload.startUpload)}
          className="flex-1"
        />
        {imageUrl ? (
          <IconButton
            icon="trash-outline"
            label={t('removeItem', { label: field.label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      <UploadStatus upload={upload} />
    </Field>
  );
}
