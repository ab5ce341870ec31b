import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission';

/** The caption of a Call button while the microphone is refused. */
export function MicrophoneNote(): ReactNode {
  const { t } = useTranslation('calls');
  if (!useMicrophonePermission().isDenied) return null;
  return (
    <AppText variant="caption" color="amber" className="-mt-1">
      {t('microphone.note')}
    </AppText>
  );
}
