import { useMutation } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useNow } from '@/hooks/useNow';
import type { DeletedContactResponse } from '@/services/api/generated';
import { restoreContactMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { formatContactSubtitle } from '@/utils/contactAddresses';

const WARNING_DAY_COUNT = 3;

export function DeletedContactCard({ contact }: { contact: DeletedContactResponse }): ReactNode {
  const { t } = useTranslation('contacts');
  const subtitle = formatContactSubtitle(contact, useWorkspace().country);
  const remainingDayCount = Math.max(differenceInCalendarDays(contact.purgeAt, useNow()), 0);
  const isNarrow = useIsNarrowScreen();
  const restoration = useMutation({
    ...restoreContactMutation(),
    onSuccess: ({ id, displayName }, { path }) =>
      showToast({
        message:
          id === path.contact_id
            ? t('deleted.restored', { count: 1 })
            : t('deleted.restoredByMerge', { name: displayName }),
        action: { label: t('deleted.open'), onPress: () => router.push(`/contact/${id}`) },
      }),
  });
  return (
    <Card className="flex-row items-center gap-3 px-3.5 py-3">
      {!isNarrow && <Avatar name={contact.displayName} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="row" numberOfLines={1}>
          {contact.displayName}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        <AppText variant="caption" color={remainingDayCount <= WARNING_DAY_COUNT ? 'red' : 'muted'}>
          {t('deleted.daysLeft', { count: remainingDayCount })}
        </AppText>
      </View>
      <Button
        label={t('deleted.restore')}
        variant="tinted"
        size="small"
        isLoading={restoration.isPending}
        onPress={() => restoration.mutate({ path: { contact_id: contact.id } })}
      />
    </Card>
  );
}
