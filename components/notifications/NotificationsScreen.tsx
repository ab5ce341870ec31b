import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalloutCard } from '@/components/common/CalloutCard';
import { RowGroup } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { IconTile, SMALL_TILE_SIZE } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Footnote, Section } from '@/components/common/Section';
import { ScreenSkeleton } from '@/components/common/Skeleton';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useNotificationPreferences } from '@/hooks/useNotificationPreferences';
import type { NotificationPermission } from '@/services/device/notifications';
import { FOLLOW_UP_TIME, NOTIFICATION_OFFSET_MINUTES } from '@/services/notifications/content';
import { formatWallTime } from '@/utils/dates';

const SECTIONS = [
  {
    name: 'reminders',
    rows: [
      { kind: 'appointments', icon: 'time', tone: 'blue' },
      { kind: 'followUps', icon: 'alarm', tone: 'amber' },
    ],
  },
  {
    name: 'activity',
    rows: [
      { kind: 'bookings', icon: 'calendar', tone: 'violet' },
      { kind: 'messages', icon: 'chatbox-ellipses', tone: 'sky' },
    ],
  },
] as const;
const HINT_VALUES = { minutes: NOTIFICATION_OFFSET_MINUTES, time: formatWallTime(FOLLOW_UP_TIME) };

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('device', { keyPrefix: 'notifications' });
  const workspace = useWorkspace();
  const { permission, requestPermission } = useNotificationPermission();
  const { disabledKinds, setKindEnabled } = useNotificationPreferences();
  const isGranted = permission === 'granted';
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={t('subtitle', { workspace: workspace.name })} />
      {permission && disabledKinds ? (
        <ScreenScroll>
          <PermissionStatus permission={permission} onRequest={requestPermission} />
          {SECTIONS.map(({ name, rows }) => (
            <Section key={name} title={t(`sections.${name}`)}>
              <RowGroup>
                {rows.map(({ kind, icon, tone }) => (
                  <SwitchRow
                    key={kind}
                    label={t(`kinds.${kind}.label`)}
                    subtitle={t(`kinds.${kind}.hint`, HINT_VALUES)}
                    leading={<IconTile icon={icon} tone={tone} size={SMALL_TILE_SIZE} />}
                    value={isGranted && !disabledKinds.includes(kind)}
                    isDisabled={!isGranted}
                    onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
                  />
                ))}
              </RowGroup>
            </Section>
          ))}
          <Footnote>{t('delay')}</Footnote>
        </ScreenScroll>
      ) : (
        <ScreenSkeleton />
      )}
    </Screen>
  );
}

function PermissionStatus({
  permission,
  onRequest,
}: {
  permission: NotificationPermission;
  onRequest: () => void;
}): ReactNode {
  const { t } = useTranslation('device', { keyPrefix: 'notifications' });
  const text = { title: t(`${permission}.title`), message: t(`${permission}.message`) };
  if (permission === 'granted') return <Notice {...text} tone="green" icon="checkmark-circle" />;
  const isDenied = permission === 'denied';
  return (
    <CalloutCard
      {...text}
      icon={isDenied ? 'notifications-off' : 'notifications'}
      tone="amber"
      action={{ label: t(`${permission}.action`), onPress: isDenied ? openSettings : onRequest }}
    />
  );
}
