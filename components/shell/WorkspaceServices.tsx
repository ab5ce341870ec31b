import type { ReactNode } from 'react';

import { useContactCopyRefresh } from '@/hooks/useContactCopy';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';

/** Runs the background work of an open workspace. */
export function WorkspaceServices(): ReactNode {
  useLiveUpdates();
  useContactCopyRefresh();
  return null;
}
