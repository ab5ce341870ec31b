import { buildContactPredicate } from '../localContactQuery';
import { buildLocalContact } from '../localContacts';

const TODAY = '2027-01-11';
const contact = buildLocalContact(
  'workspace-1',
  {
    id: 'zoe',
    firstName: 'Zoë',
    lastName: 'Müller',
    phone: '+442079460958',
    tags: ['VIP'],
    followUpOn: TODAY,
  },
  `${TODAY}T14:00:00Z`,
);

it.each([
  {},
  { search: 'zoe' },
  { search: 'MULLER zo' },
  { search: '(020) 7946-0958' },
  { tags: ['vip'] },
  { followUpDue: true },
])('matches %j', (query) => {
  expect(buildContactPredicate(query, TODAY)(contact)).toBe(true);
});

it.each([{ search: 'zoe lee' }, { search: 'll' }, { stages: ['lost'] }])(
  'does not match %j',
  (query) => {
    expect(buildContactPredicate(query, TODAY)(contact)).toBe(false);
  },
);
