import { useMutation } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import { object, string } from 'yup';

import { useForm } from '@/hooks/useForm';
import { renderScreen } from '@/jest/renderScreen';
import { updateCurrentUserMutation } from '@/services/api/generated/@tanstack/react-query.gen';

import { FormScreen } from '../FormScreen';
import { PhoneField } from '../PhoneField';
import { TextField } from '../TextField';

function ProfileForm({ displayName = '' }) {
  const update = useMutation(updateCurrentUserMutation());
  const form = useForm({
    initialValues: { displayName, phone: '' },
    validationSchema: object({ displayName: string().required('Enter a name.') }),
    onSubmit: (body) => update.mutateAsync({ body }),
  });
  return (
    <FormScreen form={form} title="Profile" submitLabel="Save">
      <TextField {...form.bindField('displayName')} label="Name" />
      <PhoneField {...form.bindField('phone')} label="Phone" />
    </FormScreen>
  );
}

it('shows a validation error after submitting', async () => {
  await renderScreen(<ProfileForm />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('shows a field error from the server', async () => {
  const refusal = { code: 'validation_failed', fields: { displayName: 'string_too_long' } };
  await renderScreen(<ProfileForm displayName="Maya" />, {
    mockApi: (server) => server.onPatch('/me').reply(422, refusal),
  });

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
});

it('does not repeat a field error in a toast', async () => {
  const refusal = { code: 'validation_failed', fields: { displayName: 'string_too_long' } };
  await renderScreen(<ProfileForm displayName="Maya" />, {
    mockApi: (server) => server.onPatch('/me').reply(422, refusal),
  });

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('This is too long.');

  expect(screen.queryByText('Some details need another look.')).not.toBeOnTheScreen();
});

it.each([
  ['2025550143', '(202) 555-0143'],
  ['+442079460958', '+44 20 7946 0958'],
])('masks the phone number %s as %s', async (typed, expected) => {
  await renderScreen(<ProfileForm />);

  await userEvent.type(screen.getByLabelText('Phone'), typed);

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue(expected);
});
