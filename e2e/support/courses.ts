import type { Page } from '@playwright/test';

import { type Account, createUniqueEmail, waitForOutboxItem } from './api';
import { getButton } from './app';

/** Creates a published course with one module of `lessonTitles`. */
export async function createCourse(
  { api }: Account,
  overrides: object = {},
  lessonTitles = ['Welcome', 'Set your floor price'],
) {
  const { data: course } = await api.post('/courses', {
    title: 'Confident Pricing',
    access: 'free',
    ...overrides,
  });
  const { data: outline } = await api.post('/course-modules', {
    courseId: course.id,
    title: 'Know your numbers',
  });
  for (const title of lessonTitles)
    await api.post('/lessons', {
      moduleId: outline.modules[0].id,
      title,
      body: `<p>Notes on ${title}</p>`,
    });
  await api.put(`/courses/${course.id}/published`, { isPublished: true });
  return course;
}

export async function createMember({ api }: Account, courseId: string, overrides: object = {}) {
  const body = {
    firstName: 'Ann',
    lastName: 'Lee',
    email: createUniqueEmail('member'),
    ...overrides,
  };
  const { data: contact } = await api.post('/contacts', body);
  const { data: enrollment } = await api.post('/enrollments', { courseId, contactId: contact.id });
  return { email: body.email, enrollmentId: enrollment.id };
}

export async function waitForInvitationUrl(email: string) {
  const { body } = await waitForOutboxItem(email, /Your course is ready/);
  return new URL(/http\S+\/portal\/invitations\/\S+/.exec(body)![0]);
}

/** Starts the app at the invitation's path, as a phone does when the link is tapped. */
export async function openInvitationInApp(page: Page, email: string) {
  await page.goto((await waitForInvitationUrl(email)).pathname);
  await getButton(page, 'Start the course').waitFor();
}
