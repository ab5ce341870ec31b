import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AdaptersContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission';
import { listChannelsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { type CallContact, callStore } from '@/services/callStore';
import { showToast } from '@/services/toast';

import { findCallingNumber } from './callingNumber';
import { type CallRestriction, CallRestrictionSheet } from './CallRestrictionSheet';

interface CallStarter {
  /** Starts the call, or opens a sheet that says why it cannot start. */
  startCall: (contact: CallContact, phone: string) => Promise<void>;
  /** Render this once. */
  callSheet: ReactNode;
}

export function useStartCall(): CallStarter {
  const { t } = useTranslation('calls');
  const { voice } = useAdapters();
  const queryClient = useQueryClient();
  const microphone = useMicrophonePermission();
  const sheet = useDisclosure();
  const [refusedCall, setRefusedCall] = useState<{ restriction: CallRestriction; phone: string }>();

  async function findRestriction(): Promise<CallRestriction | null> {
    if (!onlineManager.isOnline()) return 'offline';
    const channels = await queryClient.ensureQueryData(listChannelsOptions()).catch(() => null);
    if (!channels) return 'offline';
    if (!findCallingNumber(channels)) return 'notConnected';
    return (await microphone.requestPermission()) ? null : 'microphoneDenied';
  }

  async function startCall(contact: CallContact, phone: string): Promise<void> {
    const restriction = await findRestriction();
    if (restriction) {
      setRefusedCall({ restriction, phone });
      sheet.onOpen();
    } else if (callStore.session.getValue()) {
      showToast({ message: t('alreadyInCall'), isError: true });
    } else {
      // The channels may have loaded just now, before CallHost has rendered with them.
      callStore.openLine(voice);
      callStore.startCall(contact, phone);
    }
  }

  return {
    startCall,
    callSheet: refusedCall && <CallRestrictionSheet {...sheet} {...refusedCall} />,
  };
}
