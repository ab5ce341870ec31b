import { measureSmsLength } from '../smsLength';

it.each([
  ['no characters', 0, ''],
  ['160 GSM-7 characters', 1, 'a'.repeat(160)],
  ['161 GSM-7 characters', 2, 'a'.repeat(161)],
  ['307 GSM-7 characters', 3, 'a'.repeat(307)],
  ['159 letters and an extension character', 2, `${'a'.repeat(159)}€`],
  ['35 emoji', 1, '🙂'.repeat(35)],
  ['36 emoji', 2, '🙂'.repeat(36)],
])('counts %s as %i segments', (_description, expected, text) => {
  expect(measureSmsLength(text).segmentCount).toBe(expected);
});

it('names the character that forces UCS-2', () => {
  expect(measureSmsLength('It’s €20').ucs2Character).toBe('’');
});

it('counts an emoji as one character', () => {
  expect(measureSmsLength('Hi 🙂').characterCount).toBe(4);
});
