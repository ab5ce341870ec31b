import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';

import { SearchScreen } from '../SearchScreen';

const FUNNELS = [1, 2, 3, 4].map((id) => ({
  id: String(id),
  name: `Guide ${id}`,
  status: 'draft',
}));

async function searchForGuide(responseStatus = 200) {
  await renderScreen(<SearchScreen />, {
    mockApi: (server) => {
      server.onGet(/^\/contacts/).reply(200, { items: [], nextCursor: null });
      server
        .onGet(/^\/workspace\/search/)
        .reply(responseStatus, { appointments: [], funnels: FUNNELS, courses: [] });
    },
  });
  await userEvent.paste(screen.getByLabelText('Search everything'), 'guide');
}

it('shows the rest of a group after See all', async () => {
  await searchForGuide();

  await userEvent.press(await screen.findByText('See all'));

  expect(screen.getByText('Guide 4')).toBeOnTheScreen();
});

it('stores the search when a result is opened', async () => {
  await searchForGuide();

  await userEvent.press(await screen.findByText('Guide 1'));

  expect(await AsyncStorage.getItem('test/recentSearches')).toBe('["guide"]');
});

it('shows a failed search as an error', async () => {
  await searchForGuide(400);

  expect(await screen.findByText('We couldn’t load all the results')).toBeOnTheScreen();
});

it('offers the other matches when the chosen group has none', async () => {
  await searchForGuide();
  await userEvent.press(screen.getByRole('radio', { name: 'Courses' }));

  await userEvent.press(await screen.findByText('Show all matches'));

  expect(screen.getByText('Guide 1')).toBeOnTheScreen();
});
