import { MutationObserver, type QueryClient, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient } from '../queryClient';

const QUERY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

function runMutation(queryClient: QueryClient, response?: object) {
  return new MutationObserver(queryClient, {
    mutationFn: async () => response,
    gcTime: Infinity,
  }).mutate();
}

/** Mounts the queries in order and runs a mutation. Returns the live list of refetched indexes. */
async function mutateWithMountedQueries(response: Promise<string>) {
  const queryClient = createQueryClient();
  const refetchedIndexes: number[] = [];
  for (const index of QUERY_INDEXES) {
    const observer = new QueryObserver(queryClient, {
      queryKey: [index],
      queryFn: () => {
        refetchedIndexes.push(index);
        return response;
      },
      initialData: 'cached',
      staleTime: Infinity,
      gcTime: Infinity,
    });
    observer.subscribe(jest.fn());
  }
  await runMutation(queryClient);
  return refetchedIndexes;
}

it('refetches only the five queries mounted last while their responses are pending', async () => {
  const refetchedIndexes = await mutateWithMountedQueries(new Promise(() => {}));

  expect(refetchedIndexes).toEqual([2, 3, 4, 5, 6]);
});

it('refetches the other mounted queries after those responses', async () => {
  const refetchedIndexes = await mutateWithMountedQueries(Promise.resolve('fresh'));

  await waitFor(() => expect(refetchedIndexes).toEqual([2, 3, 4, 5, 6, 0, 1]));
});

describe('a cached record', () => {
  const cachedRecord = { id: '1', title: 'Pricing', isPublished: false };

  async function readAfterMutation(response: object) {
    const queryClient = createQueryClient();
    queryClient.setQueryDefaults(['course'], { gcTime: Infinity });
    queryClient.setQueryData(['course'], cachedRecord);
    await runMutation(queryClient, response);
    return queryClient.getQueryData(['course']);
  }

  it('is replaced by the copy that a mutation returns', async () => {
    const savedRecord = { ...cachedRecord, isPublished: true };

    expect(await readAfterMutation(savedRecord)).toEqual(savedRecord);
  });

  it.each([
    ['another id', { ...cachedRecord, id: '2' }],
    ['other fields', { id: '1', title: 'Pricing' }],
  ])('is kept when the response has %s', async (_difference, response) => {
    expect(await readAfterMutation(response)).toEqual(cachedRecord);
  });
});
