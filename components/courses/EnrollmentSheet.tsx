import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Row } from '@/components/common/Row';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { CourseProgress } from '@/components/portal/CourseProgress';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { EnrollmentResponse } from '@/services/api/generated';
import { revokeEnrollmentMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { formatDate } from '@/utils/dates';

import { InvitationRow } from './InvitationRow';

interface EnrollmentSheetProps extends SheetControl {
  enrollment: EnrollmentResponse;
  isCoursePublished: boolean;
  onRestore: () => void;
}

export function EnrollmentSheet({
  enrollment,
  isCoursePublished,
  onRestore,
  ...sheet
}: EnrollmentSheetProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'members' });
  const { timeZone } = useWorkspace();
  const { contact, grantedAt, revokedAt } = enrollment;
  const name = contact.displayName;
  const revocationSheet = useDisclosure();
  const revocation = useMutation({
    ...revokeEnrollmentMutation(),
    onSuccess: () => {
      revocationSheet.onClose();
      showToast({ message: t('revokedToast', { name }) });
    },
  });

  function openContact(): void {
    sheet.onClose();
    router.push(`/contact/${contact.id}`);
  }

  function confirmRevocation(): void {
    sheet.onClose();
    revocationSheet.onOpen();
  }

  return (
    <>
      <Sheet {...sheet} title={name}>
        <CourseProgress progress={enrollment} />
        <RowGroup>
          <Row
            title={t('openContact')}
            subtitle={t(revokedAt ? 'revokedOn' : 'memberSince', {
              date: formatDate(revokedAt ?? grantedAt, timeZone),
            })}
            leading={<Avatar name={name} />}
            onPress={openContact}
          />
          {!revokedAt && (
            <InvitationRow
              enrollment={enrollment}
              isCoursePublished={isCoursePublished}
              onSent={sheet.onClose}
            />
          )}
        </RowGroup>
        {revokedAt ? (
          <Button label={t('restore')} onPress={onRestore} />
        ) : (
          <Button label={t('revoke')} variant="danger" onPress={confirmRevocation} />
        )}
      </Sheet>
      <ConfirmSheet
        {...revocationSheet}
        icon="lock-closed-outline"
        title={t('revokeTitle', { name })}
        message={t(enrollment.sources.includes('paid') ? 'revokePaidMessage' : 'revokeMessage')}
        confirmLabel={t('revokeConfirm')}
        isLoading={revocation.isPending}
        onConfirm={() => revocation.mutate({ path: { enrollment_id: enrollment.id } })}
      />
    </>
  );
}
