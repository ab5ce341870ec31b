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
  connectCallingNumberMutation,
  connectSendingNumberMutation,
  listCallingNumbersOptions,
  listSendingNumbersOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { formatPhoneNumber } from '@/utils/phoneNumbers';

const REQUESTS_BY_CHANNEL = {
  sms: { listOptions: listSendingNumbersOptions, connectMutation: connectSendingNumberMutation },
  call: { listOptions: listCallingNumbersOptions, connectMutation: connectCallingNumberMutation },
};

interface PhoneNumberFormProps {
  channel: keyof typeof REQUESTS_BY_CHANNEL;
  currentNumber?: string | null;
  onConnected: () => void;
}

export function PhoneNumberForm({
  channel,
  currentNumber,
  onConnected,
}: PhoneNumberFormProps): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'numbers' });
  const { country } = useWorkspace();
  const { listOptions, connectMutation } = REQUESTS_BY_CHANNEL[channel];
  const [selectedNumber, setSelectedNumber] = useState<string>();
  const query = useQuery({ ...listOptions(), staleTime: 0 });
  const connect = useMutation({
    ...connectMutation(),
    onSuccess: onConnected,
    // Another workspace may have taken the number.
    onError: () => void query.refetch(),
  });
  const numbers = query.data?.items ?? [];
  const number = numbers.find((item) => item === selectedNumber) ?? numbers[0];

  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={t(`subtitle.${channel}`)} />
      <QueryContent query={query} subject={t('subject')}>
        {() => (
          <ScreenScroll>
            {number && currentNumber && (
              <Notice
                tone="amber"
                icon="swap-horizontal"
                message={t(`replaces.${channel}`, {
                  number: formatPhoneNumber(currentNumber, country),
                })}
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
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
