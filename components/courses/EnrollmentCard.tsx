import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { CourseProgress } from '@/components/portal/CourseProgress';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { EnrollmentResponse, EnrollmentSource } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { getLineLimit } from '@/utils/lineBreaks';
import type { Tone } from '@/utils/theme';

const SOURCE_TONES: Record<EnrollmentSource, Tone> = {
  paid: 'green',
  free: 'sky',
  tag: 'slate',
  manual: 'blue',
  automation: 'violet',
};

interface EnrollmentCardProps {
  enrollment: EnrollmentResponse;
  onPress: () => void;
}

export function EnrollmentCard({ enrollment, onPress }: EnrollmentCardProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'members' });
  const { timeZone } = useWorkspace();
  const { contact, sources, lastActivityAt } = enrollment;
  return (
    <Card>
      <Touchable onPress={() => onPress()} className="gap-2.5 p-3.5">
        <View className="flex-row items-center gap-3">
          <Avatar name={contact.displayName} />
          <View className="flex-1 gap-0.5">
            <AppText variant="row" numberOfLines={getLineLimit(contact.displayName, 2)}>
              {contact.displayName}
            </AppText>
            <AppText variant="secondary" color="muted">
              {lastActivityAt
                ? t('lastActive', { date: formatDate(lastActivityAt, timeZone) })
                : t('notStarted')}
            </AppText>
          </View>
          <View className="items-end gap-1">
            {enrollment.revokedAt !== null && <Badge label={t('revoked')} tone="red" />}
            {sources.map((source) => (
              <Badge key={source} label={t(`sources.${source}`)} tone={SOURCE_TONES[source]} />
            ))}
          </View>
        </View>
        <CourseProgress progress={enrollment} />
      </Touchable>
    </Card>
  );
}
