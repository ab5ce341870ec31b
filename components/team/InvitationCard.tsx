import type { ReactNode, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import type { TeamInvitation } from '@/services/api/generated';

export function InvitationCard({
  invitation,
  children,
}: PropsWithChildren<{ invitation: TeamInvitation }>): ReactNode {
  const { t } = useTranslation(['team', 'auth']);
  const { workspaceName, inviterName, role } = invitation;
  return (
    <Card className="gap-3 p-4">
      <View className="items-center gap-1.5 pt-2">
        <Avatar name={workspaceName} size={64} />
        <AppText variant="heading" role="heading" className="mt-1 max-w-full text-center">
          {t('invitation.heading', { workspaceName })}
        </AppText>
        <AppText color="secondary" className="max-w-full text-center">
          {t('invitation.from', { inviterName })}
        </AppText>
      </View>
      <Notice
        tone="blue"
        icon="people-outline"
        title={t(`auth:roles.${role}`)}
        message={t(`roles.${role}.description`)}
      />
      {children}
    </Card>
  );
}
