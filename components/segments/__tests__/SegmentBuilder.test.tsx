import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';
import type { SegmentRule } from '@/services/api/generated';

import { SegmentBuilder } from '../SegmentBuilder';

async function renderBuilder(rules: SegmentRule[]) {
  const { server, queryClient } = await renderScreen(
    <SegmentBuilder segment={{ id: 'segment-1', name: 'Warm leads', rules }} />,
    {
      mockApi: (server) => server.onPut(/segments\/segment-1/).reply(200, {}),
    },
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { server };
}

it('says what an incomplete rule needs on saving', async () => {
  await renderBuilder([{ field: 'tag', op: 'is', value: null }]);

  fireEvent.press(screen.getByRole('button', { name: 'Save segment' }));

  expect(await screen.findByText('Choose at least one tag.')).toBeOnTheScreen();
});

it('saves the changed match mode with the rules', async () => {
  const rules: SegmentRule[] = [{ field: 'hasPaid', op: 'is' }];
  const { server } = await renderBuilder(rules);
  fireEvent.press(screen.getByRole('radio', { name: 'Match any' }));

  fireEvent.press(screen.getByRole('button', { name: 'Save segment' }));

  await screen.findByText('Segment saved');
  expect(JSON.parse(server.history.put[0]?.data)).toEqual({
    name: 'Warm leads',
    match: 'any',
    rules,
  });
});
