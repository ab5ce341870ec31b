import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useAppointmentNotifications } from '@/hooks/useAppointmentNotifications';
import { useContactCopyRefresh } from '@/hooks/useContactCopy';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { usePageDraftSync } from '@/hooks/usePageDrafts';
import { listTagsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Runs the background work of an open workspace. */
export function WorkspaceServices(): ReactNode {
  useLiveUpdates();
  useContactCopyRefresh();
  usePageDraftSync();
  useAppointmentNotifications();
  // Keeps the tag picker's list stored on the device.
  useQuery(listTagsOptions());
  return null;
}
