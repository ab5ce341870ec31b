import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button, ButtonRow } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useImportUpload } from '@/hooks/useImportUpload';

interface FileChooserCardProps {
  title: string;
  message: string;
  secondaryButton?: ReactNode;
}

/** Uploads a contact file, then opens its review. */
export function FileChooserCard({
  title,
  message,
  secondaryButton,
}: FileChooserCardProps): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'choose' });
  const upload = useImportUpload((draft) => router.push(`/import/${draft.id}`));
  const { chooseFile, fileName: name, isUploading, progress, errorMessage } = upload;
  const progressText = t(progress < 1 ? 'uploading' : 'reading', { name });
  return (
    <Card className="mt-1 gap-3 p-4">
      <IconTile icon="people" tone="blue" size={54} />
      <View className="gap-1">
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText color="secondary">{message}</AppText>
      </View>
      {errorMessage ? (
        <Notice
          tone="red"
          icon="alert-circle"
          title={t('refused', { name })}
          message={errorMessage}
        />
      ) : null}
      <ButtonRow>
        <Button label={t('action')} isLoading={isUploading} onPress={chooseFile} />
        {secondaryButton}
      </ButtonRow>
      {isUploading && <ProgressBar label={progressText} fraction={progress} />}
      <AppText variant="caption" className="text-center">
        {isUploading ? progressText : t('formats')}
      </AppText>
    </Card>
  );
}
