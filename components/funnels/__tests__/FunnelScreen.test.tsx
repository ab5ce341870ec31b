import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';

import { FunnelScreen } from '../FunnelScreen';

const STEPS = ['Sign up', 'Thank you'].map((title, order) => ({
  id: `page-${order}`,
  title,
  order,
  publishedUrl: null,
}));
const FUNNEL = {
  name: 'Guide',
  status: 'draft',
  url: 'https://example.com/p/guide',
  stepCount: STEPS.length,
  steps: STEPS,
};

async function openFirstStepMenu() {
  const { server } = await renderScreen(<FunnelScreen />, {
    mockApi: (api) => api.onGet(/^\/funnels\/[^/]+$/).reply(200, FUNNEL),
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Actions for step 1' }));
  await screen.findByText('Move down');
  return server;
}

function getFirstStep() {
  return screen.getAllByRole('button', { name: /^Edit / })[0];
}

it('shows a moved step before the server answers', async () => {
  const server = await openFirstStepMenu();
  server.onPut().reply(() => new Promise(() => {}));

  fireEvent.press(screen.getByText('Move down'));

  await waitFor(() => expect(getFirstStep()).toHaveTextContent(/Step 1.*Thank you/));
});

it('restores the order when the server refuses a move', async () => {
  const server = await openFirstStepMenu();
  server.onPut().reply(409, { code: 'steps_changed' });

  fireEvent.press(screen.getByText('Move down'));

  await screen.findByText('The steps just changed. Please try again.');
  await waitFor(() => expect(getFirstStep()).toHaveTextContent(/Step 1.*Sign up/));
});
