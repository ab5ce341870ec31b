import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** The failure of one part of a screen. */
export function RetryNotice({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="red"
      icon="alert-circle"
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
