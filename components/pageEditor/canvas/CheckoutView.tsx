import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '@/context/WorkspaceContext';
import { useAllPages } from '@/hooks/useAllPages';
import { useCourseProducts } from '@/hooks/useCourseProducts';
import type { CheckoutPropsOutput } from '@/services/api/generated';
import { listPackagesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatMinorAmount } from '@/utils/money';

import { useBlockAppearance } from './canvasContexts';
import { CanvasButton, CanvasInput, CanvasPrompt, useCardStyle } from './CanvasShapes';
import { CanvasNote, CanvasText, DetailText } from './CanvasText';

export function CheckoutView({
  offer,
  description,
  buttonLabel,
  note,
  acceptsCoupons,
}: CheckoutPropsOutput): ReactNode {
  const { t } = useTranslation('funnels');
  const workspace = useWorkspace();
  const { colors } = useBlockAppearance();
  const cardStyle = useCardStyle();
  const product = useProduct(offer);
  if (!product) return <CanvasPrompt icon="card-outline" text={t(`prompts.${offer.kind}`)} />;
  return (
    <View className="w-full" style={cardStyle}>
      <View className="mb-4 gap-1.5 border-b pb-4" style={{ borderColor: colors.border }}>
        <CanvasText font="heading" size={22} align="left">
          {product.name || t('prompts.product')}
        </CanvasText>
        <CanvasText
          font="heading"
          size={40}
          color="accent"
          align="left"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMinorAmount(product.priceMinor, workspace)}
        </CanvasText>
        <DetailText text={description} />
      </View>
      <View className="gap-3.5">
        <CanvasInput label={t('canvas.fullName')} />
        <CanvasInput label={t('canvas.email')} />
        {acceptsCoupons && (
          <CanvasText
            font="strong"
            size={15}
            color="accent"
            align="left"
            style={{ textDecorationLine: 'underline' }}
          >
            {t('canvas.coupon')}
          </CanvasText>
        )}
        <CanvasButton label={buttonLabel} />
      </View>
      <CanvasNote text={note} align="center" />
    </View>
  );
}

function useProduct(
  offer: CheckoutPropsOutput['offer'],
): { name: string; priceMinor: number } | undefined {
  const packages = useAllPages(listPackagesOptions()).data;
  const courses = useCourseProducts().data;
  switch (offer.kind) {
    case 'product':
      return offer;
    case 'package':
      return packages?.find(({ id }) => id === offer.packageId);
    case 'course':
      return courses?.find(({ id }) => id === offer.courseId);
  }
}
