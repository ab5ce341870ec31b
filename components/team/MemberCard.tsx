import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { MembershipResponse } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';

export function getMemberName({ displayName, email }: MembershipResponse): string {
  return displayName || email;
}

interface MemberCardProps {
  membership: MembershipResponse;
  onPress?: () => void;
}

export function MemberCard({ membership, onPress }: MemberCardProps): ReactNode {
  const { t } = useTranslation(['team', 'auth']);
  const { timeZone } = useWorkspace();
  const { email, role, status, invitedAt, isCurrentUser } = membership;
  const name = getMemberName(membership);

  if (status === 'accepted')
    return (
      <Card>
        <Row
          title={isCurrentUser ? t('currentUser', { name }) : name}
          subtitle={email}
          leading={<Avatar name={name} />}
          badge={
            <Badge label={t(`roles.${role}.badge`)} tone={role === 'owner' ? 'violet' : 'slate'} />
          }
          onPress={onPress}
        />
      </Card>
    );
  const tone = status === 'pending' ? 'amber' : 'red';
  return (
    <Card>
      <Row
        title={email}
        subtitle={`${t(`auth:roles.${role}`)} · ${formatDate(invitedAt, timeZone)}`}
        leading={<IconTile icon="mail" tone={tone} />}
        badge={<Badge label={t(`status.${status}`)} tone={tone} />}
        onPress={onPress}
      />
    </Card>
  );
}
