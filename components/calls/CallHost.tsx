import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { listChannelsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { callStore } from '@/services/callStore';

import { AfterCallSheet, type FinishedCall } from './AfterCallSheet';
import { findCallingNumber } from './callingNumber';
import { CallOverlay } from './CallOverlay';

/** Keeps the workspace's line open, and shows its calls above every screen. */
export function CallHost(): ReactNode {
  const { voice } = useAdapters();
  const { data: callingNumber } = useQuery({ ...listChannelsOptions(), select: findCallingNumber });
  const session = useSyncExternalStore(callStore.session.addListener, callStore.session.getValue);
  // A list, so that a call that interrupts a note does not discard it.
  const [unsavedCalls, setUnsavedCalls] = useState<FinishedCall[]>([]);

  useEffect(() => {
    if (!callingNumber) return;
    callStore.openLine(voice);
    return () => callStore.closeLine();
  }, [callingNumber, voice]);

  return (
    <>
      {session && (
        <CallOverlay
          key={session.id}
          session={session}
          onAddNote={(call) => setUnsavedCalls((calls) => [...calls, call])}
        />
      )}
      {unsavedCalls.map((call) => (
        <AfterCallSheet
          key={call.id}
          call={call}
          onDone={() => setUnsavedCalls((calls) => calls.filter((other) => other !== call))}
        />
      ))}
    </>
  );
}
