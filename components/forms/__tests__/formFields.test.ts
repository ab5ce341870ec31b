import type { FormField } from '@/services/api/generated';

import { createField, findFieldError } from '../formFields';

function buildField(overrides: Partial<FormField> = {}): FormField {
  return { key: 'goal', label: 'Your goal', type: 'text', ...overrides };
}

it('maps the first email field to the contact', () => {
  expect(createField('email', []).contactField).toBe('email');
});

it('does not map a second email field', () => {
  expect(createField('email', [createField('email', [])]).contactField).toBeNull();
});

it.each<[Partial<FormField>, string | undefined]>([
  [{ label: ' ' }, 'Write the question.'],
  [{ type: 'choice', options: ['', ' '] }, 'Add at least one option.'],
  [{ type: 'choice', options: ['Yes', 'Yes '] }, 'Two options are the same.'],
  [{ type: 'choice', options: ['Yes', '', ''] }, undefined],
])('for %j returns the error %p', (overrides, expected) => {
  expect(findFieldError(buildField(overrides))).toBe(expected);
});
