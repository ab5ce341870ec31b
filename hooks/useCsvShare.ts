import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/context/AdaptersContext';

// The server writes the whole file before it answers, which takes minutes for a long list.
const DOWNLOAD_OPTIONS = { responseType: 'arraybuffer', timeout: 0 } as const;

/** Downloads a CSV file and opens the share sheet. `download` passes `options` to a generated call. */
export function useCsvShare<Variables = void>(
  fileName: string,
  download: (options: typeof DOWNLOAD_OPTIONS, variables: Variables) => Promise<{ data: unknown }>,
): UseMutationResult<void, Error, Variables> {
  const { files } = useAdapters();
  return useMutation({
    mutationFn: async (variables) => {
      const { data } = await download(DOWNLOAD_OPTIONS, variables);
      await files.shareFile({
        name: `${fileName}.csv`,
        mimeType: 'text/csv',
        content: data as ArrayBuffer,
      });
    },
    meta: { skipsRefetch: true },
  });
}
