import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CallHost } from '@/components/calls/CallHost';
import { useContactCopyRefresh } from '@/hooks/useContactCopy';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useNotifications } from '@/hooks/useNotifications';
import { usePageDraftSync } from '@/hooks/usePageDrafts';
import { listTagsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Runs the background work of an open workspace, and shows its calls. */
export function WorkspaceServices(): ReactNode {
  useLiveUpdates();
  useContactCopyRefresh();
  usePageDraftSync();
  useNotifications();
  // Keeps the tag picker's list stored on the device.
  useQuery(listTagsOptions());
  return <CallHost />;
}
