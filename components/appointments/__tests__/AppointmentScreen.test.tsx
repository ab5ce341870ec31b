import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeNotifications } from '@/dev/notifications.fake';
import { useNotifications } from '@/hooks/useNotifications';
import { buildNotificationFeed, FEED_APPOINTMENT } from '@/jest/notificationFeed';
import { renderScreen } from '@/jest/renderScreen';
import type { AppointmentDetail } from '@/services/api/generated';

import { AppointmentView } from '../AppointmentScreen';

const APPOINTMENT: AppointmentDetail = {
  id: 'appointment-1',
  bookingTypeId: 'type-1',
  contactId: 'contact-1',
  paymentId: null,
  name: 'Strategy session',
  startAt: '2099-01-13T15:00:00Z',
  endAt: '2099-01-13T16:00:00Z',
  status: 'booked',
  holdExpiresAt: null,
  priceMinor: 0,
  contact: {
    id: 'contact-1',
    displayName: 'Amara Lindqvist',
    firstName: 'Amara',
    email: 'amara@example.com',
    phone: null,
  },
  color: 'violet',
  locationType: 'video',
  videoUrl: null,
  paymentState: 'free',
  location: '',
  clientName: 'Amara Lindqvist',
  clientPhone: null,
  clientTimeZone: 'America/New_York',
  sessionNumber: 2,
  payment: null,
  answers: [],
  reminders: [],
  note: '',
  manageUrl: 'https://example.com/booking/token',
  cancelledAt: null,
  cancellationCause: null,
};

function ScreenWithNotifications({ appointment }: { appointment: AppointmentDetail }) {
  useNotifications();
  return <AppointmentView appointment={appointment} />;
}

function renderAppointment(
  overrides: Partial<AppointmentDetail>,
  notifications = new FakeNotifications(),
) {
  const appointment = { ...APPOINTMENT, ...overrides };
  const feed = buildNotificationFeed({
    upcomingAppointments: [FEED_APPOINTMENT],
  });
  return renderScreen(<ScreenWithNotifications appointment={appointment} />, {
    adapters: { notifications },
    mockApi: (server) => server.onGet('/notification-feed').reply(200, feed),
  });
}

it.each([
  ['Europe/London', 'New York time · 3:00 PM for Amara in London'],
  ['Asia/Tokyo', 'New York time · Wed 12:00 AM for Amara in Tokyo'],
  ['America/Toronto', 'New York time'],
])('shows the time for a client in %s', async (clientTimeZone, expected) => {
  await renderAppointment({ clientTimeZone });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('does not offer no-show before the start', async () => {
  await renderAppointment({});

  expect(screen.queryByRole('button', { name: 'Mark no-show' })).toBeNull();
});

it('offers no-show after the start', async () => {
  await renderAppointment({ startAt: '2020-01-13T15:00:00Z', endAt: '2020-01-13T16:00:00Z' });

  expect(await screen.findByRole('button', { name: 'Mark no-show' })).toBeOnTheScreen();
});

it('schedules a notification for each booked appointment once permitted', async () => {
  const notifications = new FakeNotifications('granted');
  await renderAppointment({}, notifications);

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(() =>
    expect(notifications.scheduled).toMatchObject([
      { title: 'Amara Lindqvist in 10 minutes', fireAt: new Date('2099-01-13T14:50:00Z') },
    ]),
  );
});

it.each(['Turn on', 'Not now'])('hides the prompt after "%s" without permission', async (name) => {
  await renderAppointment({}, new FakeNotifications('denied'));

  await userEvent.press(await screen.findByRole('button', { name }));

  await waitFor(() => expect(screen.queryByText('Session alerts')).toBeNull());
});

it('opens the appointment of a tapped notification', async () => {
  const notifications = new FakeNotifications();
  await renderAppointment({}, notifications);

  await act(async () => notifications.simulateTap('/appointment/appointment-2'));

  expect(await screen.findByText('route: /appointment/appointment-2')).toBeOnTheScreen();
});

it('opens the appointment of the notification that launched the app', async () => {
  const notifications = new FakeNotifications();
  notifications.launchHref = '/appointment/appointment-2';

  await renderAppointment({}, notifications);

  expect(await screen.findByText('route: /appointment/appointment-2')).toBeOnTheScreen();
});
