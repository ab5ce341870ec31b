import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { getErrorMessage } from '@/services/api/errors';

export function SaveError({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="red" icon="alert-circle" message={getErrorMessage(error)} />;
}
