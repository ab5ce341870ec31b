import { getLeadStatus } from '../leadStatus';

// 22:00 on January 11 in New York.
const NOW = '2027-01-12T03:00:00Z';
const LEAD = { isPending: false, followUpOn: null, stageChangedAt: '2027-01-11T14:00:00Z' };

it.each([
  ['Under a day in stage', {}],
  ['1 day in stage', { stageChangedAt: '2027-01-11T04:00:00Z' }],
  ['Under a day in stage', { followUpOn: '2027-01-12' }],
  ['Follow up today', { followUpOn: '2027-01-11' }],
  ['Follow-up overdue', { followUpOn: '2027-01-10' }],
  ['Saved on this phone', { isPending: true }],
])('shows "%s" for %j', (expected, fields) => {
  expect(getLeadStatus({ ...LEAD, ...fields }, 'America/New_York', NOW).text).toBe(expected);
});
