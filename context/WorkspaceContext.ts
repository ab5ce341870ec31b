import type { WorkspaceResponse } from '@/services/api/generated';

import { createRequiredContext } from './createRequiredContext';

export const [WorkspaceContext, useWorkspace] =
  createRequiredContext<WorkspaceResponse>('WorkspaceContext');

/** The AsyncStorage key prefix of this user and workspace. Its keys survive an expired session. */
export const [StoragePrefixContext, useStoragePrefix] =
  createRequiredContext<string>('StoragePrefixContext');
