import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { EnrollmentResponse } from '@/services/api/generated';
import { sendCourseInvitationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { formatDate } from '@/utils/dates';

interface InvitationRowProps {
  enrollment: EnrollmentResponse;
  isCoursePublished: boolean;
  onSent: () => void;
}

export function InvitationRow({
  enrollment,
  isCoursePublished,
  onSent,
}: InvitationRowProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'invitation' });
  const { timeZone } = useWorkspace();
  const { contact, invitedAt, invitationDueAt } = enrollment;
  const sending = useMutation({
    ...sendCourseInvitationMutation(),
    onSuccess: () => {
      onSent();
      showToast({ message: t('sent', { email: contact.email }) });
    },
  });

  function describeStatus(): string {
    if (contact.email === null) return t('noEmail');
    if (invitationDueAt) return t(isCoursePublished ? 'due' : 'dueOnPublication');
    return invitedAt ? t('sentOn', { date: formatDate(invitedAt, timeZone) }) : t('notSent');
  }

  const canSend = isCoursePublished && contact.email !== null;
  return (
    <Row
      title={t('title')}
      subtitle={describeStatus()}
      leading={<IconTile icon="mail" tone="sky" />}
      action={
        canSend && (
          <Button
            label={t(invitedAt ? 'resend' : 'send')}
            variant="tinted"
            size="small"
            isLoading={sending.isPending}
            onPress={() => sending.mutate({ path: { enrollment_id: enrollment.id } })}
          />
        )
      }
    />
  );
}
