import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';

import { TagPickerSheet } from '../TagPickerSheet';

/** The request for the tag list fails, as it does without a connection. */
async function renderPicker() {
  const onConfirm = jest.fn();
  await renderScreen(
    <TagPickerSheet
      isOpen
      onClose={() => {}}
      title="Tags"
      selectedNames={['vip']}
      onConfirm={onConfirm}
    />,
  );
  return { onConfirm };
}

it('adds the typed name on confirming', async () => {
  const { onConfirm } = await renderPicker();
  await userEvent.paste(await screen.findByLabelText('Search or create a tag'), 'retreat ');

  await userEvent.press(screen.getByRole('button', { name: 'Add “retreat”' }));

  expect(onConfirm).toHaveBeenCalledWith(['vip', 'retreat']);
});

it('offers the tags of the contacts on the device', async () => {
  await AsyncStorage.setItem(
    'test/contacts/v1/000',
    JSON.stringify([{ id: 'ann', tags: ['podcast'] }]),
  );

  await renderPicker();

  expect(await screen.findByRole('checkbox', { name: /podcast/ })).toBeOnTheScreen();
});
