import { type Account, createUniqueEmail, publicApi } from './api';
import { connectPayments } from './payments';
import { getLocalDay, getZonedInstant, shiftDay } from '../../utils/dates';

const TIME_ZONE = 'America/New_York';

/** Returns `time` ("HH:mm") in the workspace zone, `dayOffset` days from today. */
export function getWorkspaceInstant(dayOffset: number, time: string) {
  return getZonedInstant(shiftDay(getLocalDay(new Date(), TIME_ZONE), dayOffset), time, TIME_ZONE);
}

export async function createPaidSessionType(account: Account, overrides: object = {}) {
  await connectPayments(account);
  const { data } = await account.api.post('/booking-types', {
    name: 'Strategy session',
    durationMin: 60,
    priceMinor: 15_000,
    reminderOffsetsMin: [60],
    weeklyHours: [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, start: '09:00', end: '17:00' })),
    ...overrides,
  });
  return data;
}

/** Holds tomorrow at 10:00 for Amara Lindqvist. */
export async function createHold(bookingTypeId: string, overrides: object = {}) {
  const email = createUniqueEmail('amara');
  const { data } = await publicApi.post(`/public/booking-types/${bookingTypeId}/appointments`, {
    startAt: getWorkspaceInstant(1, '10:00'),
    firstName: 'Amara',
    lastName: 'Lindqvist',
    email,
    ...overrides,
  });
  return { ...data, email };
}

export async function createPaidAppointment(bookingTypeId: string, overrides: object = {}) {
  const hold = await createHold(bookingTypeId, overrides);
  await publicApi.post(hold.checkoutUrl, new URLSearchParams({ status: 'succeeded' }), {
    maxRedirects: 0,
    validateStatus: (status) => status < 400,
  });
  return hold;
}
