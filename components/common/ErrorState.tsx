import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorCode } from '@/services/api/errors';
import { closeScreen } from '@/services/navigation';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  /** Completes "We couldn't load …", such as "your inbox". */
  subject: string;
  onRetry: () => void;
}

export function ErrorState({ error, subject, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const code = getErrorCode(error);

  if (code === 'not_found') return <NotFoundState />;
  if (code === 'owner_only') return <OwnerOnlyState />;
  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="amber"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage', { subject })}
      />
    );
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('states.errorTitle', { subject })}
      message={t('states.errorMessage')}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="compass-outline"
      tone="slate"
      title={t('states.notFoundTitle')}
      message={t('states.notFoundMessage')}
      action={{ label: t('states.goBack'), onPress: closeScreen }}
    />
  );
}

export function OwnerOnlyState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="amber"
      title={t('states.forbiddenTitle')}
      message={t('states.forbiddenMessage')}
      action={{ label: t('states.goBack'), onPress: closeScreen }}
    />
  );
}
