import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { ImportUpload } from '@/hooks/useImportUpload';

export function FileChooserCard({ upload }: { upload: ImportUpload }): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'choose' });
  const { chooseFile, fileName: name, isUploading, progress, errorMessage } = upload;
  const progressText = t(progress < 1 ? 'uploading' : 'reading', { name });
  return (
    <Card className="mt-1 gap-3 p-4">
      <IconTile icon="people" tone="blue" size={54} />
      <View className="gap-1">
        <AppText variant="heading" role="heading">
          {t('heading')}
        </AppText>
        <AppText color="secondary">{t('message')}</AppText>
      </View>
      {errorMessage ? (
        <Notice
          tone="red"
          icon="alert-circle"
          title={t('refused', { name })}
          message={errorMessage}
        />
      ) : null}
      <Button
        label={t('action')}
        icon="document-attach-outline"
        isLoading={isUploading}
        onPress={chooseFile}
      />
      {isUploading && <ProgressBar label={progressText} fraction={progress} />}
      <AppText variant="caption" className="text-center">
        {isUploading ? progressText : t('formats')}
      </AppText>
    </Card>
  );
}
