import { fireEvent, screen } from '@testing-library/react-native';
import type MockAdapter from 'axios-mock-adapter';

import { browserAdapters } from '@/dev/browser';
import { renderScreen } from '@/jest/renderScreen';

import { LessonForm } from '../LessonForm';

const VIDEO = { id: 'media-1', fileName: 'Welcome.mp4', contentType: 'video/mp4', byteCount: 5 };

async function startVideoUpload(mockApi: (server: MockAdapter) => void) {
  const onSave = jest.fn();
  const pickMedia = async () => ({ name: VIDEO.fileName, byteCount: 5, formPart: new Blob() });
  await renderScreen(<LessonForm title="New lesson" onSave={onSave} />, {
    mockApi,
    adapters: { files: { ...browserAdapters.files, pickMedia } },
  });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Welcome');
  fireEvent.press(screen.getByRole('button', { name: 'Choose a video' }));
  return onSave;
}

it('saves the video of a retried upload with the typed title', async () => {
  const onSave = await startVideoUpload((server) =>
    server.onPost().replyOnce(500).onPost().reply(201, VIDEO),
  );
  fireEvent.press(await screen.findByText('Try again'));
  await screen.findByText('Welcome.mp4');

  fireEvent.press(screen.getByRole('button', { name: 'Save lesson' }));

  await screen.findByText('Lesson saved');
  expect(onSave.mock.calls).toMatchObject([[{ title: 'Welcome', videoMediaId: 'media-1' }]]);
});

it('does not save during an upload', async () => {
  const onSave = await startVideoUpload((server) =>
    server.onPost().reply(() => new Promise(() => {})),
  );
  await screen.findByText('Uploading 0%');

  fireEvent.press(screen.getByRole('button', { name: 'Save lesson' }));

  await screen.findByText('Save once the upload has finished.');
  expect(onSave).not.toHaveBeenCalled();
});
