import { type Account, createUniqueEmail, publicApi } from './api';
import { createBookingType } from './booking';
import { connectPayments } from './payments';
import { getLocalDay, getZonedInstant, shiftDay } from '../../utils/dates';

const TIME_ZONE = 'America/New_York';

export function getWorkspaceDay(dayOffset: number) {
  return shiftDay(getLocalDay(new Date(), TIME_ZONE), dayOffset);
}

/** Returns `time` ("HH:mm") in the workspace zone, `dayOffset` days from today. */
export function getWorkspaceInstant(dayOffset: number, time: string) {
  return getZonedInstant(getWorkspaceDay(dayOffset), time, TIME_ZONE);
}

export async function createPaidSessionType(account: Account, overrides: object = {}) {
  await connectPayments(account);
  return createBookingType(account, { priceMinor: 15_000, reminderOffsetsMin: [60], ...overrides });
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
