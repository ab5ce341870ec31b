import {
  buildChanges,
  buildFormValues,
  type ContactFormContext,
  validateFormValues,
} from '../contactFormValues';

const CONTEXT: ContactFormContext = {
  country: 'US',
  customFields: [{ id: 'budget', name: 'Budget', type: 'number', options: [] }],
};
const EMPTY_VALUES = buildFormValues(undefined, 'US');
const SAVED_VALUES = {
  ...EMPTY_VALUES,
  lastName: 'Lee',
  email: 'ann@example.com',
  customValues: { budget: '100' },
};

describe('buildChanges', () => {
  it.each([
    [{ firstName: ' Ann ' }, { firstName: 'Ann' }],
    [{ lastName: ' ' }, { lastName: null }],
    [{ email: 'Ann@Example.com ' }, {}],
    [{ phone: '(202) 555-0143' }, { phone: '+12025550143' }],
    [{ igHandle: '@ann' }, { igHandle: 'ann' }],
    [{ customValues: { budget: '4,5' } }, { customValues: { budget: 4.5 } }],
    [{ customValues: { budget: '' } }, { customValues: { budget: null } }],
  ])('turns the edit %j into %j', (edit, expected) => {
    expect(buildChanges(SAVED_VALUES, { ...SAVED_VALUES, ...edit }, CONTEXT)).toEqual(expected);
  });
});

describe('validateFormValues', () => {
  it.each([
    [{ email: '' }, 'email'],
    [{ email: 'ann@example' }, 'email'],
    [{ phone: '(202) 55' }, 'phone'],
    [{ customValues: { budget: '1,200' } }, 'customValues'],
  ])('reports %j under %s', (edit, expectedField) => {
    const errors = validateFormValues({ ...SAVED_VALUES, ...edit }, CONTEXT, true);

    expect(Object.keys(errors)).toEqual([expectedField]);
  });

  it('accepts no address when a social id identifies the contact', () => {
    expect(validateFormValues(EMPTY_VALUES, CONTEXT, false)).toEqual({});
  });
});
