import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { useWorkspace } from '@/context/WorkspaceContext';

import { type Step, listStepLocations } from './stepTree';

/** The workspace settings that the send steps need and lack. They do not block enabling. */
export function SetupNotices({ steps }: { steps: Step[] }): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'setup' });
  const { sendingNumber, postalAddress } = useWorkspace();
  const types = listStepLocations(steps).map(({ step }) => step.type);
  const needsNumber = types.includes('send_text') && !sendingNumber;
  const needsAddress = types.includes('send_email') && !postalAddress;
  if (!needsNumber && !needsAddress) return null;
  return (
    <View className="mb-3 gap-2">
      {needsNumber && (
        <Notice
          tone="amber"
          icon="chatbubble-outline"
          message={t('sendingNumber')}
          action={{ label: t('action'), onPress: () => router.push('/settings/channels') }}
        />
      )}
      {needsAddress && (
        <Notice
          tone="amber"
          icon="location-outline"
          message={t('postalAddress')}
          action={{ label: t('action'), onPress: () => router.push('/settings/workspace') }}
        />
      )}
    </View>
  );
}
