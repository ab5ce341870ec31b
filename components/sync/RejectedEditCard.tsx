import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button, ButtonRow } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { useDisclosure } from '@/hooks/useDisclosure';
import { findErrorText } from '@/services/api/errors';
import { copyText } from '@/services/clipboard';
import type { ContactEdit } from '@/services/offline/contactEdits';
import type { LoggedEdit } from '@/services/offline/editLog';

import { useEditDescriptions } from './useEditDescriptions';
import { useResubmission } from './useResubmission';

interface RejectedEditCardProps extends PropsWithChildren {
  /** The entries that a successful retry or a discard removes. */
  entries: LoggedEdit[];
  edit: ContactEdit;
  /** Retried after `edit`. */
  laterEdits?: ContactEdit[];
  errorCode: string;
}

export function RejectedEditCard({
  entries,
  edit,
  laterEdits = [],
  errorCode,
  children,
}: RejectedEditCardProps): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { describeEdit } = useEditDescriptions();
  const { resubmitEdits, isResubmitting, discardEntries } = useResubmission(entries);
  const discardSheet = useDisclosure();
  const context = edit.type === 'create' ? 'create' : undefined;
  const edits = [edit, ...laterEdits];
  const name = edit.contact.displayName;
  return (
    <Card>
      <Row
        title={name}
        subtitle={describeEdit(edit)}
        leading={<Avatar name={name} />}
        action={
          <IconButton
            icon="copy-outline"
            label={t('rejected.copy')}
            onPress={() => void copyText([name, ...edits.map(describeEdit)].join('\n'))}
          />
        }
      />
      <View className="gap-3 px-3.5 pb-3.5">
        {laterEdits.map((laterEdit, index) => (
          <View key={index} className="rounded-input bg-input p-3">
            <AppText numberOfLines={3}>{describeEdit(laterEdit)}</AppText>
          </View>
        ))}
        <Notice
          tone="red"
          icon="alert-circle"
          message={findErrorText(errorCode) ?? t('common:errors.unknown')}
        />
        {children}
        <ButtonRow>
          <Button label={t('rejected.discard')} variant="secondary" onPress={discardSheet.onOpen} />
          <Button
            label={t('rejected.retry')}
            variant="tinted"
            isLoading={isResubmitting}
            onPress={() => resubmitEdits(edits)}
          />
        </ButtonRow>
      </View>
      <ConfirmSheet
        {...discardSheet}
        icon="trash-outline"
        title={t('rejected.discardTitle', { context })}
        message={t('rejected.discardMessage', { context })}
        confirmLabel={t('rejected.discard')}
        onConfirm={discardEntries}
      />
    </Card>
  );
}
