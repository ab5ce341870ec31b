import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { createQueryClient } from '@/services/api/queryClient';

import { AppStack } from './AppStack';

/** The layout of screens outside a workspace. Their queries are not stored on the device. */
export function AccountLayout(): ReactNode {
  const [queryClient] = useState(() => createQueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <BottomSheetModalProvider>
        <AppStack />
      </BottomSheetModalProvider>
    </QueryClientProvider>
  );
}
