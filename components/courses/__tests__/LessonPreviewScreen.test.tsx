import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { openBrowserAsync } from 'expo-web-browser';

import { renderScreen } from '@/jest/renderScreen';
import { NativeWebView } from '@/services/device/native/NativeWebView';

import { LessonPreviewScreen } from '../LessonPreviewScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function buildLesson(version: string, remainingHours: number) {
  return {
    id: 'lesson-1',
    title: 'Welcome',
    course: { title: `Course ${version}`, lessonCount: 1, progressPercent: 0 },
    file: { fileName: 'Workbook.pdf', byteCount: 5000 },
    contentUrl: `https://example.com/page?signature=${version}`,
    fileUrl: `https://example.com/file?signature=${version}`,
    urlsExpireAt: addHours(new Date(), remainingHours),
  };
}

/** The first response has the signature "old", and later ones have "new". */
async function openLesson({ remainingHours = 2 } = {}) {
  const { queryClient } = await renderScreen(<LessonPreviewScreen />, {
    adapters: { WebView: NativeWebView },
    mockApi: (server) => {
      server.onGet(/preview$/).replyOnce(200, buildLesson('old', remainingHours));
      server.onGet(/preview$/).reply(200, buildLesson('new', 2));
    },
  });
  await screen.findByText('Course old');
  return async function refetchLesson() {
    await act(() => queryClient.refetchQueries());
    await screen.findByText('Course new');
  };
}

it('downloads the file from a newly signed URL', async () => {
  await openLesson();

  fireEvent.press(screen.getByText('Workbook.pdf'));

  await waitFor(() =>
    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/file?signature=new'),
  );
});

it('keeps the loaded page after a refetch while its URL is valid', async () => {
  const refetchLesson = await openLesson();

  await refetchLesson();

  expect(screen.getByLabelText('Welcome').props.source.uri).toContain('signature=old');
});

it('loads the newly signed page once the first URL has expired', async () => {
  const refetchLesson = await openLesson({ remainingHours: -1 });

  await refetchLesson();

  expect(screen.getByLabelText('Welcome').props.source.uri).toContain('signature=new');
});

it('offers a retry when the page fails to load', async () => {
  await openLesson();

  fireEvent(screen.getByLabelText('Welcome'), 'error');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
