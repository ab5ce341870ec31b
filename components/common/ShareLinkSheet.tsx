import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/context/AdaptersContext';
import { copyText } from '@/services/clipboard';

import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { IconButton } from './IconButton';
import { QrCode } from './QrCode';
import { Sheet, type SheetControl } from './Sheet';

interface ShareLinkSheetProps extends SheetControl {
  title: string;
  message: string;
  url: string;
}

export function ShareLinkSheet({
  isOpen,
  onClose,
  title,
  message,
  url,
}: ShareLinkSheetProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useAdapters();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <AppText color="secondary">{message}</AppText>
      <QrCode url={url} />
      <View className="flex-row items-center rounded-input bg-input pl-3.5">
        <AppText variant="secondary" numberOfLines={1} selectable className="flex-1">
          {url}
        </AppText>
        <IconButton
          icon="open-outline"
          label={t('link.open')}
          color="blue"
          onPress={() => void openBrowserAsync(url)}
        />
      </View>
      <ButtonRow>
        <Button
          label={t('link.copy')}
          icon="copy-outline"
          variant="secondary"
          onPress={() => void copyText(url)}
        />
        <Button
          label={t('actions.share')}
          icon="share-outline"
          onPress={() => void files.shareUrl(url)}
        />
      </ButtonRow>
    </Sheet>
  );
}
