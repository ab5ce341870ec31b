import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppLockSection } from '@/components/appLock/AppLockSection';
import { AddButton } from '@/components/common/AddButton';
import { CalloutCard } from '@/components/common/CalloutCard';
import { Card, RowGroup } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import { StackHeader } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Footnote, Section } from '@/components/common/Section';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { useAdapters } from '@/context/AdaptersContext';
import { useAllPages } from '@/hooks/useAllPages';
import { useDisclosure } from '@/hooks/useDisclosure';
import { listPasskeysOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { AddPasskeySheet } from './AddPasskeySheet';
import { PasskeyRow } from './PasskeyRow';

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation('device');
  return (
    <Screen>
      <StackHeader title={t('security.title')} subtitle={t('security.subtitle')} />
      <ScreenScroll>
        <Section title={t('passkeys.title')}>
          <PasskeyList />
        </Section>
        <AppLockSection />
      </ScreenScroll>
    </Screen>
  );
}

function PasskeyList(): ReactNode {
  const { t } = useTranslation('device', { keyPrefix: 'passkeys' });
  const isSupported = useAdapters().passkeys.isSupported();
  const sheet = useDisclosure();
  const addAction = isSupported ? { label: t('add'), onPress: sheet.onOpen } : undefined;
  const { data: passkeys, error, refetch } = useAllPages(listPasskeysOptions());

  if (!passkeys && error)
    return (
      <Card>
        <ErrorState error={error} subject={t('subject')} onRetry={refetch} />
      </Card>
    );
  if (!passkeys)
    return (
      <Skeleton>
        <SkeletonRows rowCount={2} />
      </Skeleton>
    );
  return (
    <>
      {passkeys.length === 0 ? (
        <CalloutCard
          icon="finger-print"
          tone="green"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={addAction}
        />
      ) : (
        <>
          <RowGroup>
            {passkeys.map((passkey) => (
              <PasskeyRow key={passkey.id} passkey={passkey} />
            ))}
          </RowGroup>
          {addAction && <AddButton {...addAction} />}
        </>
      )}
      {isSupported ? (
        <Footnote>{t('emailCode')}</Footnote>
      ) : (
        <Notice tone="amber" icon="information-circle-outline" message={t('unsupported')} />
      )}
      <AddPasskeySheet {...sheet} />
    </>
  );
}
