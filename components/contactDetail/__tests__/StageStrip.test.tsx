import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useQuickEdits } from '@/hooks/useQuickEdits';
import { useStageCounts } from '@/hooks/useStageCounts';
import { renderScreen } from '@/jest/renderScreen';
import { TEST_WORKSPACE_ID } from '@/jest/testSession';
import { buildLocalContact } from '@/services/offline/localContacts';

import { StageStrip } from '../StageStrip';

const CONTACT = buildLocalContact(
  TEST_WORKSPACE_ID,
  { id: 'ann', firstName: 'Ann' },
  '2027-01-11T14:00:00Z',
);
const STAGE_COUNTS = { new: 1, contacted: 0, qualified: 0, customer: 0, lost: 0 };

function StripWithCount() {
  const { setStage } = useQuickEdits();
  return (
    <>
      <StageStrip value={CONTACT.stage} onChange={(stage) => setStage(CONTACT, stage)} />
      <Text>{useStageCounts('')?.qualified} qualified</Text>
    </>
  );
}

it('restores the stage counts when an offline move is undone', async () => {
  await renderScreen(<StripWithCount />, {
    mockApi: (server) => server.onGet(/stage-counts/).reply(200, STAGE_COUNTS),
  });
  await screen.findByText('0 qualified');
  act(() => onlineManager.setOnline(false));
  await userEvent.press(screen.getByRole('radio', { name: 'Qualified' }));
  await screen.findByText('1 qualified');

  await userEvent.press(screen.getByText('Undo'));

  expect(await screen.findByText('0 qualified')).toBeOnTheScreen();
});
