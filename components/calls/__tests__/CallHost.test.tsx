import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FakeVoice } from '@/dev/voice.fake';
import { renderScreen } from '@/jest/renderScreen';

import { CallButton } from '../CallButton';
import { CallHost } from '../CallHost';

const CONTACT = { id: 'contact-1', displayName: 'Ann Lee' };
const PHONE = '+12025550143';

async function renderCalls(accountName: string | null = '+12025550100') {
  const voice = new FakeVoice();
  voice.ringDurationMs = 0;
  const { server } = await renderScreen(
    <>
      <CallButton label="Call" contact={CONTACT} phone={PHONE} />
      <CallHost />
    </>,
    {
      adapters: { voice },
      mockApi: (api) => {
        api.onGet(/channels/).reply(200, { items: [{ channel: 'call', accountName }] });
        api.onPost(/credentials/).reply(200, {});
        api.onPut(/caller/).reply(200, CONTACT);
        api.onPut(/calls$/).reply(204);
      },
    },
  );
  return { voice, server };
}

async function pressControl(name: string, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function startAnsweredCall() {
  const { voice } = await renderCalls();
  await pressControl('Call');
  await screen.findByRole('timer');
  return voice;
}

it('mutes the call', async () => {
  const voice = await startAnsweredCall();

  await pressControl('Mute', 'switch');

  expect(voice.latestCall?.isMuted).toBe(true);
});

it('sends a keypad tone', async () => {
  const voice = await startAnsweredCall();
  await pressControl('Keypad', 'switch');

  await pressControl('#');

  expect(voice.latestCall?.sentTones).toBe('#');
});

it('shows a note on the button after the microphone is refused', async () => {
  const { voice } = await renderCalls();
  voice.promptResult = 'denied';

  await pressControl('Call');

  expect(await screen.findByText('Call · Mic off')).toBeOnTheScreen();
});

it('opens the dialer when the channel is not connected', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderCalls(null);
  await pressControl('Call');

  await pressControl('Use my phone');

  expect(openURL).toHaveBeenCalledWith(`tel:${PHONE}`);
});

it('says that calls need a connection when offline', async () => {
  await renderCalls();
  act(() => onlineManager.setOnline(false));

  await pressControl('Call');

  expect(await screen.findByText('Calls need a connection')).toBeOnTheScreen();
});

it('does not report a call that a teammate answered', async () => {
  const { voice, server } = await renderCalls();
  await waitFor(() => expect(voice.lineOptions).not.toBeNull());
  act(() => voice.simulateIncomingCall(PHONE));
  await screen.findByText('Ann Lee');

  await act(async () => voice.simulateRemoteEnd('answeredElsewhere'));

  expect(server.history.put.filter(({ url }) => url?.endsWith('/calls'))).toEqual([]);
});
