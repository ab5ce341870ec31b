import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { type CallSession, callStore } from '@/services/callStore';

import type { CallFailure } from './callText';
import { openDialer } from './openDialer';

interface FailedCallActionsProps {
  session: CallSession;
  failure: CallFailure;
  onAddNote: () => void;
}

export function FailedCallActions({
  session,
  failure,
  onAddNote,
}: FailedCallActionsProps): ReactNode {
  const { t } = useTranslation('calls');
  const { contact } = session;
  const { phone } = session.call;
  const isConnectionProblem = failure === 'failed' || failure === 'dropped';
  return (
    <View className="gap-2">
      <AppText color="secondary" className="px-4 pb-4 text-center">
        {t(`failure.${failure}.message`)}
      </AppText>
      {contact && phone ? (
        <>
          <Button
            label={t('callAgain')}
            icon="call"
            onPress={() => callStore.startCall(contact, phone)}
          />
          {isConnectionProblem && (
            <Button
              label={t('useDialer')}
              icon="phone-portrait-outline"
              variant="secondary"
              onPress={() => openDialer(phone)}
            />
          )}
          <Button
            label={t('addNote')}
            icon="document-text-outline"
            variant="secondary"
            onPress={onAddNote}
          />
        </>
      ) : null}
    </View>
  );
}
