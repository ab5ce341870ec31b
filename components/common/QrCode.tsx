import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';

const SIZE = 176;

export function QrCode({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('link.qrCode')}
      className="self-center rounded-card border border-border bg-on-accent p-3"
    >
      <SvgXml xml={renderSVG(url, { ecc: 'M' })} width={SIZE} height={SIZE} />
    </View>
  );
}
