import { substituteMergeFields } from '../mergeFields';

it.each([
  ['Hi {first_name|there}', 'Ann', 'Hi Ann'],
  ['Hi {first_name|there}', '', 'Hi there'],
  ['{other} {constructor}', 'Ann', '{other} {constructor}'],
])('substitutes %p with first_name=%p', (text, firstName, expected) => {
  expect(substituteMergeFields(text, { first_name: firstName })).toBe(expected);
});
