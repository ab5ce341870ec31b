import type { ReactNode } from 'react';

import { getErrorMessage } from '@/services/api/errors';

import { Notice } from './Notice';

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="red" icon="alert-circle" message={getErrorMessage(error)} />;
}
