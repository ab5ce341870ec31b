import type { ReactNode } from 'react';

import { useLiveUpdates } from '@/hooks/useLiveUpdates';

/** Runs the background work of an open workspace. */
export function WorkspaceServices(): ReactNode {
  useLiveUpdates();
  return null;
}
