import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { useWorkspace } from '@/context/WorkspaceContext';
import {
  connectSendingNumberMutation,
  listSendingNumbersOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { formatPhoneNumber } from '@/utils/phoneNumbers';

export function SendingNumberForm({ onConnected }: { onConnected: () => void }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'numbers' });
  const { country, sendingNumber } = useWorkspace();
  const [selectedNumber, setSelectedNumber] = useState<string>();
  const query = useQuery({ ...listSendingNumbersOptions(), staleTime: 0 });
  const connect = useMutation({
    ...connectSendingNumberMutation(),
    onSuccess: onConnected,
    // Another workspace may have taken the number.
    onError: () => void query.refetch(),
  });
  const numbers = query.data?.items ?? [];
  const number = numbers.find((item) => item === selectedNumber) ?? numbers[0];

  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={t('subtitle')} />
      <QueryContent query={query} subject={t('subject')}>
        {() => (
          <ScreenScroll>
            {number && sendingNumber && (
              <Notice
                tone="amber"
                icon="swap-horizontal"
                message={t('replaces', { number: formatPhoneNumber(sendingNumber, country) })}
              />
            )}
            {number ? (
              <RowGroup>
                {numbers.map((item) => (
                  <ChoiceRow
                    key={item}
                    title={formatPhoneNumber(item, country)}
                    isSelected={item === number}
                    onPress={() => setSelectedNumber(item)}
                  />
                ))}
              </RowGroup>
            ) : (
              <EmptyState
                icon="keypad-outline"
                tone="amber"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
              />
            )}
          </ScreenScroll>
        )}
      </QueryContent>
      {number && (
        <ScreenFooter>
          <Button
            label={t('submit')}
            isLoading={connect.isPending}
            onPress={() => connect.mutate({ body: { number } })}
            className="flex-1"
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
