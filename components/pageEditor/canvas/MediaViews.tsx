import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useAssetUrl } from '@/hooks/useAssetUrl';
import type { ImagePropsOutput, VideoPropsOutput } from '@/services/api/generated';

import { PAGE_GUTTER, useBlockAppearance } from './canvasContexts';
import { CanvasMarker, CanvasPrompt } from './CanvasShapes';
import { CanvasNote } from './CanvasText';

const ASPECT_RATIOS = { panorama: 8 / 3, wide: 2, landscape: 3 / 2, square: 1, portrait: 4 / 5 };
const IMAGE_WIDTHS = { small: 112, medium: '62%', large: '100%' } as const;

export function ImageView({ url, shape, ratio, size }: ImagePropsOutput): ReactNode {
  const { t } = useTranslation('funnels');
  const { colors, cardRadius } = useBlockAppearance();
  if (!url) return <CanvasPrompt icon="image-outline" text={t('prompts.image')} />;
  const shapeStyles: Record<typeof shape, ViewStyle> = {
    rounded: { borderRadius: cardRadius },
    sharp: {},
    arch: { borderTopLeftRadius: 999, borderTopRightRadius: 999 },
    circle: { aspectRatio: 1, borderRadius: 999 },
    banner: { width: 'auto', alignSelf: 'stretch', marginHorizontal: -PAGE_GUTTER },
  };
  return (
    <View
      className="overflow-hidden"
      style={{
        width: IMAGE_WIDTHS[size],
        aspectRatio: ASPECT_RATIOS[ratio],
        backgroundColor: colors.soft,
        ...shapeStyles[shape],
      }}
    >
      <CoverImage url={url} />
    </View>
  );
}

export function VideoView({ url, posterUrl, caption }: VideoPropsOutput): ReactNode {
  const { t } = useTranslation('funnels');
  const { colors, cardRadius } = useBlockAppearance();
  if (!url && !posterUrl)
    return <CanvasPrompt icon="play-circle-outline" text={t('prompts.video')} />;
  return (
    <>
      <View
        className="w-full items-center justify-center overflow-hidden"
        style={{ aspectRatio: 16 / 9, borderRadius: cardRadius, backgroundColor: colors.soft }}
      >
        <CoverImage url={posterUrl} />
        <CanvasMarker size={68} icon="play" />
      </View>
      <CanvasNote text={caption} />
    </>
  );
}

export function CoverImage({ url }: { url: string }): ReactNode {
  const source = useAssetUrl(url);
  return source && <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />;
}
