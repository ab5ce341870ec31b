import type { Adapters } from '@/services/device/adapters';

import { createRequiredContext } from './createRequiredContext';

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
