import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useWorkspace } from '@/context/WorkspaceContext';
import { type CallSession, callStore } from '@/services/callStore';
import { showToast } from '@/services/toast';

import { ActiveCallControls } from './ActiveCallControls';
import type { FinishedCall } from './AfterCallSheet';
import { CallScreen } from './CallScreen';
import { describeParty, getCallFailure } from './callText';
import { FailedCallActions } from './FailedCallActions';
import { IncomingCallControls } from './IncomingCallControls';
import { MinimizedCall } from './MinimizedCall';
import { useCallControls } from './useCallControls';
import { useCallReport } from './useCallReport';

interface CallOverlayProps {
  session: CallSession;
  onAddNote: (call: FinishedCall) => void;
}

export function CallOverlay({ session, onAddNote }: CallOverlayProps): ReactNode {
  const { t } = useTranslation('calls');
  const { call, contact } = session;
  const state = useSyncExternalStore(call.progress.addListener, call.progress.getValue);
  const controls = useCallControls(call);
  const reportCall = useCallReport();
  const [isMinimized, setIsMinimized] = useState(false);
  const party = describeParty(session, useWorkspace().country);
  const failure = getCallFailure(call.direction, state.endReason);

  function closeToNote(): void {
    callStore.clearSession();
    if (contact)
      onAddNote({
        id: session.id,
        contactId: contact.id,
        name: party.name,
        durationSec: state.durationSec,
      });
  }

  function closeAsMissed(): void {
    callStore.clearSession();
    const action = contact && {
      label: t('missed.view'),
      onPress: () => router.push(`/conversation/new?contactId=${contact.id}&channel=call`),
    };
    showToast({
      message: t('missed.message', { name: party.name }),
      isError: true,
      action: action ?? undefined,
    });
  }

  const handleEnd = useEffectEvent(() => {
    reportCall(session);
    if (failure) return;
    if (state.endReason === 'completed') closeToNote();
    else if (state.endReason === 'noAnswer') closeAsMissed();
    else callStore.clearSession();
  });

  useEffect(() => {
    if (state.status === 'ended') handleEnd();
  }, [state.status]);
  useEffect(() => Keyboard.dismiss(), [isMinimized]);

  const screenProps = { party, state, direction: call.direction };
  if (failure)
    return (
      <CallScreen {...screenProps} onClose={() => callStore.clearSession()}>
        <FailedCallActions session={session} failure={failure} onAddNote={closeToNote} />
      </CallScreen>
    );
  if (isMinimized) return <MinimizedCall {...screenProps} onPress={() => setIsMinimized(false)} />;
  return (
    <CallScreen
      {...screenProps}
      isCompact={controls.isKeypadOpen}
      onClose={() => setIsMinimized(true)}
    >
      {call.direction === 'in' && state.status === 'ringing' ? (
        <IncomingCallControls call={call} />
      ) : (
        <ActiveCallControls
          controls={controls}
          isAnswered={state.status === 'active'}
          onEnd={() => call.endCall()}
        />
      )}
    </CallScreen>
  );
}
