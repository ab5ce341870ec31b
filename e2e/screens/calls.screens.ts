import { getButton, getTextbox, openApp } from '../support/app';
import {
  CLIENT_PHONE,
  configureVoice,
  connectCallingNumber,
  openClient,
  receiveCall,
} from '../support/calls';
import { test } from '../support/fixtures';
import { receiveMessage } from '../support/inbox';
import { captureScreen } from '../support/screenshots';

test('outgoing call', async ({ page, account }) => {
  await connectCallingNumber(account);
  await openClient(page, account);
  await configureVoice(page, { ringDurationMs: 60_000 });
  await getButton(page, 'Call').click();
  await captureScreen(page, 'calls/ringing');
  await page.evaluate(() => devAdapters.voice.latestCall?.answerCall());
  await page.getByRole('switch', { name: 'Speaker' }).click();
  await captureScreen(page, 'calls/active');
  await page.getByRole('switch', { name: 'Keypad' }).click();
  for (const tone of '204#') await getButton(page, tone).click();
  await captureScreen(page, 'calls/keypad');
  await getButton(page, 'Minimize call').click();
  await captureScreen(page, 'calls/minimized');
  await getButton(page, /^Return to call/).click();
  await getButton(page, 'End call').click();
  await captureScreen(page, 'calls/after-call-empty');
  await getTextbox(page, 'Note').fill('Ready for the spring group. Send the payment plan.');
  await page.getByRole('radio', { name: 'In 3 days' }).click();
  await captureScreen(page, 'calls/after-call');
});

test('failed calls', async ({ page, account }) => {
  await connectCallingNumber(account);
  await openClient(page, account, 'Featherstonehaugh-Cholmondeley de la Cruz');
  await configureVoice(page, { outcome: 'busy', ringDurationMs: 0 });
  await getButton(page, 'Call').click();
  await page.getByText('Line busy').waitFor();
  await captureScreen(page, 'calls/busy');
  await configureVoice(page, { outcome: 'failed' });
  await getButton(page, 'Call again').click();
  await page.getByText('Call failed').waitFor();
  await captureScreen(page, 'calls/failed');
  await getButton(page, 'Add a note or follow-up').click();
  await captureScreen(page, 'calls/after-unanswered-call');
});

test('incoming call and refused microphone', async ({ page, account }) => {
  await connectCallingNumber(account);
  await openClient(page, account);
  await receiveCall(page);
  await captureScreen(page, 'calls/incoming');
  await configureVoice(page, { promptResult: 'denied' });
  await getButton(page, 'Answer').click();
  await captureScreen(page, 'calls/incoming-microphone-denied');
  await page.evaluate(() => devAdapters.voice.simulateRemoteEnd('noAnswer'));
  await captureScreen(page, 'calls/missed');
  await getButton(page, 'View').waitFor({ state: 'hidden' });
  await getButton(page, /^Call\s*Mic off/).click();
  await captureScreen(page, 'calls/microphone-denied');
});

test('calls channel', async ({ page, account }) => {
  await openClient(page, account);
  await getButton(page, 'Call').click();
  await captureScreen(page, 'calls/not-connected');
  await getButton(page, 'Connect a business number').click();
  await getButton(page, 'Connect').click();
  await captureScreen(page, 'calls/channel-number');
  await getButton(page, 'Use this number').click();
  await getButton(page, 'Test connection').waitFor();
  await captureScreen(page, 'calls/channel-connected');
});

test('voicemail', async ({ page, account }) => {
  await receiveMessage(account, { channel: 'call', from: CLIENT_PHONE });
  const path = await receiveMessage(account, { channel: 'voicemail', from: CLIENT_PHONE });
  await openApp(page, account, path);
  await getButton(page, 'Play voicemail').click();
  await captureScreen(page, 'calls/voicemail');
});

test('withheld number and offline', async ({ page, account }) => {
  await connectCallingNumber(account);
  await openClient(page, account);
  await receiveCall(page, null);
  await captureScreen(page, 'calls/incoming-withheld');
  await getButton(page, 'Decline').click();
  await page.context().setOffline(true);
  await getButton(page, 'Call').click();
  await captureScreen(page, 'calls/offline');
});
