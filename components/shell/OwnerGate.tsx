import type { PropsWithChildren, ReactNode } from 'react';

import { OwnerOnlyState } from '@/components/common/ErrorState';
import { StackHeader } from '@/components/common/Header';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { useWorkspace } from '@/context/WorkspaceContext';

/** Renders the screen in `children` for an owner, and an explanation under `title` for others. */
export function OwnerGate({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  if (useWorkspace().role === 'owner') return children;
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScroll>
        <OwnerOnlyState />
      </ScreenScroll>
    </Screen>
  );
}
