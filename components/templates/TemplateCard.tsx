import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';
import { useAssetUrl } from '@/hooks/useAssetUrl';
import type { PageTemplateSummary } from '@/services/api/generated';

const THUMBNAIL_ASPECT_RATIO = 390 / 440;

interface TemplateCardProps {
  template: PageTemplateSummary;
  caption: string;
  isPending: boolean;
  onPress: () => void;
  onPreview: () => void;
}

export function TemplateCard({
  template,
  caption,
  isPending,
  onPress,
  onPreview,
}: TemplateCardProps): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'templates' });
  const colors = useColors();
  const { id, name, thumbnailUrl } = template;
  return (
    <View className="px-1.5 pb-3">
      <Touchable aria-label={t('useNamed', { name })} aria-busy={isPending} onPress={onPress}>
        <Card>
          <Image
            source={useAssetUrl(thumbnailUrl)}
            recyclingKey={id}
            accessibilityLabel=""
            contentPosition="top"
            style={{ width: '100%', aspectRatio: THUMBNAIL_ASPECT_RATIO }}
          />
          {isPending && (
            <View className="absolute inset-0 items-center justify-center bg-card opacity-80">
              <ActivityIndicator color={colors.blue} />
            </View>
          )}
        </Card>
      </Touchable>
      <AppText variant="row" className="pt-1.5">
        {name}
      </AppText>
      <View className="-my-2.5 -mr-2 flex-row items-center">
        <AppText variant="caption" className="flex-1 py-2.5">
          {caption}
        </AppText>
        <IconButton
          icon="eye-outline"
          label={t('previewNamed', { name })}
          color="muted"
          onPress={onPreview}
        />
      </View>
    </View>
  );
}
