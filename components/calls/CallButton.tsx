import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/common/Button';
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission';
import type { CallContact } from '@/services/callStore';

import { useStartCall } from './useStartCall';

interface CallButtonProps extends Pick<ButtonProps, 'label'> {
  contact: CallContact;
  phone: string;
}

export function CallButton({ contact, phone, label }: CallButtonProps): ReactNode {
  const { t } = useTranslation('calls');
  const { startCall, callSheet } = useStartCall();
  const { isDenied } = useMicrophonePermission();
  return (
    <>
      <Button
        label={isDenied ? `${label} · ${t('microphone.note')}` : label}
        icon={isDenied ? 'mic-off' : 'call'}
        onPress={() => void startCall(contact, phone)}
      />
      {callSheet}
    </>
  );
}
