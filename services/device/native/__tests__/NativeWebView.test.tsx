import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { NativeWebView } from '../NativeWebView';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function requestNavigation(url: string, isTopFrame: boolean) {
  render(<NativeWebView title="Lesson" source={{ uri: 'https://app.example.com/lesson' }} />);
  return screen.getByLabelText('Lesson').props.onShouldStartLoadWithRequest({ url, isTopFrame });
}

it('opens a link to another origin in the browser', () => {
  requestNavigation('https://other.example.com/', true);

  expect(openURL).toHaveBeenCalledWith('https://other.example.com/');
});

it('loads an embedded frame of another origin', () => {
  expect(requestNavigation('https://video.example.com/', false)).toBe(true);
});

it('reports an error status as an error', () => {
  const onError = jest.fn();
  render(
    <NativeWebView title="Lesson" source={{ uri: 'https://app.example.com/' }} onError={onError} />,
  );

  fireEvent(screen.getByLabelText('Lesson'), 'httpError');

  expect(onError).toHaveBeenCalled();
});
