import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';

import { ActionSheet } from '../ActionSheet';

it('runs the chosen action', async () => {
  const onPress = jest.fn();
  await renderScreen(
    <ActionSheet
      isOpen
      onClose={jest.fn()}
      title="Amara"
      actions={[{ label: 'Merge', icon: 'git-merge', tone: 'blue', onPress }]}
    />,
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Merge' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
