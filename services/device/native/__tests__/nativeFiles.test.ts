import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform, Share } from 'react-native';

import { nativeFiles } from '../nativeFiles';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn(() => ({ create: jest.fn(), write: jest.fn() })),
}));

const DOCUMENT = {
  uri: 'file:///logo.png',
  name: 'logo.png',
  size: 12,
  mimeType: 'image/png',
  lastModified: 0,
};

it('returns a picked document as a form part', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [DOCUMENT] });

  const file = await nativeFiles.pickDocument(['image/png']);

  expect(file?.formPart).toEqual({ uri: 'file:///logo.png', name: 'logo.png', type: 'image/png' });
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickDocument(['text/csv'])).toBeNull();
});

it('opens the file picker when the photo library is refused', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Missing permission'));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [DOCUMENT] });

  expect((await nativeFiles.pickMedia('image'))?.name).toBe('logo.png');
});

it('removes path separators from the name of a shared file', async () => {
  await nativeFiles.shareFile({
    name: 'Q1/Q2 leads.csv',
    mimeType: 'text/csv',
    content: new ArrayBuffer(1),
  });

  expect(File).toHaveBeenCalledWith('cache', 'Q1-Q2-leads.csv');
});

it('shares a URL in the field that the platform reads', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeFiles.shareUrl('https://example.com');

  expect(shareSpy).toHaveBeenCalledWith(
    Platform.select({
      ios: { url: 'https://example.com' },
      android: { message: 'https://example.com' },
    }),
  );
});
