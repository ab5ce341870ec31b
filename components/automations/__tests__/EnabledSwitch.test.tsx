import { screen, userEvent } from '@testing-library/react-native';

import { buildAutomation } from '@/jest/records';
import { renderScreen } from '@/jest/renderScreen';

import { EnabledSwitch } from '../EnabledSwitch';

async function pressEnabledSwitch(activeCount: number) {
  const automation = buildAutomation({ active: activeCount });
  const { server } = await renderScreen(<EnabledSwitch automation={automation} />, {
    mockApi: (mock) => mock.onPatch().reply(200, automation),
  });
  await userEvent.press(await screen.findByRole('switch'));
  return server;
}

it('turns off at once when no run is active', async () => {
  const server = await pressEnabledSwitch(0);

  await screen.findByText('Turned off');
  expect(JSON.parse(server.history.patch[0]?.data)).toEqual({ enabled: false, stopRuns: false });
});

it.each([
  [/Let them finish/, false],
  [/Stop them too/, true],
])('maps the choice %s to stopRuns=%s', async (name, stopRuns) => {
  const server = await pressEnabledSwitch(41);

  await userEvent.press(await screen.findByRole('radio', { name }));
  await userEvent.press(screen.getByRole('button', { name: 'Turn off' }));

  await screen.findByText('Turned off');
  expect(JSON.parse(server.history.patch[0]?.data)).toEqual({ enabled: false, stopRuns });
});
