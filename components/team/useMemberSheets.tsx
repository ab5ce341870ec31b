import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components/common/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { MembershipResponse } from '@/services/api/generated';

import { MemberActions } from './MemberActions';
import { getMemberName } from './MemberCard';
import { RemoveMemberSheet } from './RemoveMemberSheet';

interface MemberSheets {
  openMember: (membership: MembershipResponse) => void;
  memberSheets: ReactNode;
}

export function useMemberSheets(): MemberSheets {
  const [membership, setMembership] = useState<MembershipResponse>();
  const actionSheet = useDisclosure();
  const removalSheet = useDisclosure();

  function requestRemoval(): void {
    actionSheet.onClose();
    removalSheet.onOpen();
  }

  return {
    openMember: (selectedMembership) => {
      setMembership(selectedMembership);
      actionSheet.onOpen();
    },
    memberSheets: membership && (
      <>
        <Sheet {...actionSheet} title={getMemberName(membership)}>
          <MemberActions
            membership={membership}
            onDone={actionSheet.onClose}
            onRemove={requestRemoval}
          />
        </Sheet>
        <RemoveMemberSheet {...removalSheet} membership={membership} />
      </>
    ),
  };
}
