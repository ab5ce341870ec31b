import { allowBreaksInEmail, getLineLimit, preventBreaksInParts } from '../lineBreaks';

it('leaves a break opportunity only after the separator of two short parts', () => {
  expect(preventBreaksInParts('Fri, Jan 8 · 9:00 AM').split(' ')).toEqual([
    'Fri,\u00A0Jan\u00A08\u00A0·',
    '9:00\u00A0AM',
  ]);
});

it('keeps the spaces of a long part', () => {
  expect(preventBreaksInParts('Northlight Coaching and Retreats')).toBe(
    'Northlight Coaching and Retreats',
  );
});

it.each([
  ['maya@example.com', 1],
  ['Sent to maya@example.com', 2],
])('limits %s to %d lines', (text, expected) => {
  expect(getLineLimit(text, 2)).toBe(expected);
});

it.each([
  ['maya.chen@mail.example.com', ['maya', '.chen', '@mail', '.example.com']],
  ['Dr. Maya Chen', ['Dr. Maya Chen']],
])('adds break opportunities to %s only if it is an email address', (text, expected) => {
  expect(allowBreaksInEmail(text).split('\u200B')).toEqual(expected);
});
