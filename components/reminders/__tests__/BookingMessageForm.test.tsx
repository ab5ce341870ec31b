import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';

import { BookingMessageForm } from '../BookingMessageForm';

function renderForm(body: string) {
  const text = { subject: 'Reminder', body };
  return renderScreen(
    <BookingMessageForm
      message={{ kind: 'reminder', text, defaultText: text }}
      mergeFields={['first_name', 'date']}
    />,
  );
}

it('inserts a booking merge field into the body', async () => {
  await renderForm('See you on ');

  await userEvent.press(await screen.findByRole('button', { name: 'Personalize' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Date' }));
  await userEvent.press(screen.getByRole('button', { name: 'Insert' }));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you on {date}');
});

it('refuses a merge field that booking messages do not have', async () => {
  await renderForm('Hi {last_name}');

  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/can’t fill in \{last_name\}/)).toBeOnTheScreen();
});
