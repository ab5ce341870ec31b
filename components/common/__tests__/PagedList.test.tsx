import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import { renderScreen } from '@/jest/renderScreen';
import { listWorkspacesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { PagedList } from '../PagedList';

function WorkspaceList() {
  const query = usePagedQuery(listWorkspacesOptions());
  return (
    <PagedList
      query={query}
      subject="your workspaces"
      empty={<Text>None yet</Text>}
      renderItem={(item) => <Text>{item.name}</Text>}
    />
  );
}

function renderList(status: number, items: object[] = []) {
  return renderScreen(<WorkspaceList />, {
    mockApi: (server) => server.onGet(/workspaces/).reply(status, { items, nextCursor: null }),
  });
}

it('shows the items', async () => {
  await renderList(200, [{ id: '1', name: 'Northlight' }]);

  expect(await screen.findByText('Northlight')).toBeOnTheScreen();
});

it('shows the empty state for no items', async () => {
  await renderList(200);

  expect(await screen.findByText('None yet')).toBeOnTheScreen();
});

it('says what failed to load', async () => {
  await renderList(500);

  expect(await screen.findByText('We couldn’t load your workspaces')).toBeOnTheScreen();
});

it('says that loading needs a connection when offline', async () => {
  onlineManager.setOnline(false);

  await renderScreen(<WorkspaceList />, { mockApi: (server) => server.onAny().networkError() });

  expect(await screen.findByText(/Loading your workspaces needs a connection/)).toBeOnTheScreen();
});
