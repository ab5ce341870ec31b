import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { findErrorText } from '@/services/api/errors';
import { copyText } from '@/services/clipboard';
import type { LoggedEdit } from '@/services/offline/editLog';

import { useEditDescriptions } from './useEditDescriptions';
import { useResubmission } from './useResubmission';

export function RejectedEditCard({
  entry,
  errorCode,
}: {
  entry: LoggedEdit;
  errorCode: string;
}): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const description = useEditDescriptions().describeEdit(entry.edit);
  const { resubmitEdit, isResubmitting, discardEntry } = useResubmission(entry);
  const name = entry.edit.contact.displayName;
  return (
    <Card>
      <Row
        title={name}
        subtitle={description}
        leading={<Avatar name={name} />}
        action={
          <IconButton
            icon="copy-outline"
            label={t('rejected.copy')}
            onPress={() => void copyText(description)}
          />
        }
      />
      <View className="gap-3 px-3.5 pb-3.5">
        <Notice
          tone="red"
          icon="alert-circle"
          message={findErrorText(errorCode) ?? t('common:errors.unknown')}
        />
        <View className="flex-row gap-2">
          <Button
            label={t('rejected.discard')}
            variant="secondary"
            onPress={discardEntry}
            className="flex-1"
          />
          <Button
            label={t('rejected.retry')}
            isLoading={isResubmitting}
            onPress={() => resubmitEdit(entry.edit)}
            className="flex-1"
          />
        </View>
      </View>
    </Card>
  );
}
