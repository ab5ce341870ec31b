import { Image } from 'expo-image';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import type { MessageAttachment } from '@/services/api/generated';

import { isImage } from './messageText';

const IMAGE_WIDTH = 220;
const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 3;

export function AttachmentPreview({ attachment }: { attachment: MessageAttachment }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'thread' });
  const { id, url, fileName, width, height } = attachment;
  const aspectRatio = Math.min(
    Math.max((width ?? 1) / (height ?? 1), MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <Touchable
      aria-label={t('openAttachment', { fileName })}
      onPress={() => void openBrowserAsync(url)}
      className="max-w-full"
    >
      {isImage(attachment) ? (
        <Card>
          <Image
            accessibilityLabel=""
            source={{ uri: url, cacheKey: id }}
            style={{ width: IMAGE_WIDTH, aspectRatio }}
          />
        </Card>
      ) : (
        <Card className="flex-row items-center gap-2.5 py-2 pl-2 pr-3.5">
          <IconTile icon="attach" tone="slate" size={32} />
          <AppText variant="label" numberOfLines={1} className="shrink">
            {fileName}
          </AppText>
        </Card>
      )}
    </Touchable>
  );
}
