import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { type Form, useForm } from '@/hooks/useForm';
import type { CourseAccess, CourseResponse } from '@/services/api/generated';
import {
  createCourseMutation,
  updateCourseMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';
import { formatAmountInput, parseMinorAmount } from '@/utils/money';

// Saving enrolls every contact with the access tag, which is slow for a very long list.
const SAVE_OPTIONS = { timeout: 120_000 };

export interface CourseValues {
  title: string;
  description: string;
  coverMediaId: string | null;
  coverUrl: string | null;
  access: CourseAccess;
  price: string;
  accessTag: string | null;
}

/** Edits `course`, or creates a course without it. */
export function useCourseForm(course?: CourseResponse): Form<CourseValues> {
  const { t } = useTranslation('courses');
  const workspace = useWorkspace();
  const [id] = useState(createId);
  const creation = useMutation(createCourseMutation(SAVE_OPTIONS));
  const update = useMutation(updateCourseMutation(SAVE_OPTIONS));

  return useForm<CourseValues>({
    initialValues: {
      title: course?.title ?? '',
      description: course?.description ?? '',
      coverMediaId: course?.coverMediaId ?? null,
      coverUrl: course?.coverUrl ?? null,
      access: course?.access ?? 'paid',
      price: course?.priceMinor ? formatAmountInput(course.priceMinor, workspace) : '',
      accessTag: course?.accessTag ?? null,
    },
    validate: ({ title, access, price, accessTag }) => ({
      ...(!title.trim() && { title: t('form.titleRequired') }),
      ...(access === 'paid' &&
        !parseMinorAmount(price, workspace) && { price: t('errors.course_price_required') }),
      ...(access === 'tag' && !accessTag && { accessTag: t('errors.course_tag_required') }),
    }),
    onSubmit: async ({ title, description, coverMediaId, access, price, accessTag }) => {
      const priceMinor = parseMinorAmount(price, workspace);
      const body = { title, description, coverMediaId, access, priceMinor, accessTag };
      if (course) {
        await update.mutateAsync({ path: { course_id: course.id }, body });
        closeScreen();
      } else {
        await creation.mutateAsync({ body: { id, ...body } });
        router.replace(`/courses/${id}`);
      }
      showToast({ message: t('form.saved') });
    },
  });
}
