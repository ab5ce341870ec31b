import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useStoragePrefix } from '@/context/WorkspaceContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { NOTIFICATION_OFFSET_MINUTES } from '@/services/notifications/content';

interface NotificationPromptProps {
  kind: 'appointments' | 'messages';
  className?: string;
}

/** Explains the alerts before the system asks for the permission. It stays away once dismissed. */
export function NotificationPrompt({ kind, className }: NotificationPromptProps): ReactNode {
  const { t } = useTranslation('device', { keyPrefix: 'notifications.prompt' });
  const { permission, requestPermission } = useNotificationPermission();
  const storageKey = `${useStoragePrefix()}isNotificationPromptDismissed`;
  const [isDismissed, setIsDismissed] = useState(true);

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((stored) => setIsDismissed(stored !== null));
  }, [storageKey]);

  function dismissPrompt(): void {
    setIsDismissed(true);
    void AsyncStorage.setItem(storageKey, 'true');
  }

  if (isDismissed || permission !== 'undetermined') return null;
  return (
    <Card className={className}>
      <Row
        title={t(`${kind}.title`)}
        subtitle={t(`${kind}.message`, { minutes: NOTIFICATION_OFFSET_MINUTES })}
        leading={<IconTile icon="notifications-outline" tone="amber" />}
      />
      <View className="px-3.5 pb-3.5">
        <ButtonRow>
          <Button label={t('notNow')} variant="secondary" size="small" onPress={dismissPrompt} />
          <Button label={t('turnOn')} variant="tinted" size="small" onPress={requestPermission} />
        </ButtonRow>
      </View>
    </Card>
  );
}
