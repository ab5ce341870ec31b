import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { useAllPages } from '@/hooks/useAllPages';
import type { FieldBinding } from '@/hooks/useForm';
import {
  getCourseOutlineOptions,
  listBookingTypesOptions,
  listCoursesOptions,
  listFormsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { QueryState } from '@/services/api/queryState';
import type { Option } from '@/utils/options';

import { ChoiceList } from './ChoiceList';

interface ChoicesProps extends FieldBinding<string | null> {
  /** The label of the null choice. Without it, a record is required. */
  anyLabel?: string;
}

interface RecordChoicesProps<Data> extends ChoicesProps {
  kind: 'form' | 'bookingType' | 'course' | 'lesson';
  query: QueryState<Data>;
  listOptions: (data: Data) => Option<string>[];
}

function RecordChoices<Data>({
  kind,
  query,
  listOptions,
  anyLabel,
  ...binding
}: RecordChoicesProps<Data>): ReactNode {
  const { t } = useTranslation('automations');
  return (
    <QueryContent
      query={query}
      subject={t(`records.${kind}.subject`)}
      skeleton={
        <Skeleton>
          <SkeletonRows rowCount={3} />
        </Skeleton>
      }
    >
      {(data) => {
        const options = listOptions(data);
        return (
          <ChoiceList
            {...binding}
            label={t(`records.${kind}.label`)}
            hint={options.length === 0 ? t(`records.${kind}.empty`) : undefined}
            options={anyLabel ? [{ value: null, label: anyLabel }, ...options] : options}
          />
        );
      }}
    </QueryContent>
  );
}

export function FormChoices(props: ChoicesProps): ReactNode {
  const query = useAllPages(listFormsOptions());
  return <RecordChoices {...props} kind="form" query={query} listOptions={listOptionsByName} />;
}

export function BookingTypeChoices(props: ChoicesProps): ReactNode {
  const query = useAllPages(listBookingTypesOptions());
  return (
    <RecordChoices {...props} kind="bookingType" query={query} listOptions={listOptionsByName} />
  );
}

export function CourseChoices(props: ChoicesProps): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'records.course' });
  const query = useAllPages(listCoursesOptions());
  if (query.data?.length === 0 && !props.anyLabel)
    return (
      <EmptyState
        icon="school-outline"
        tone="green"
        title={t('emptyTitle')}
        message={props.error ?? t('emptyMessage')}
        action={{
          label: t('create'),
          variant: 'tinted',
          onPress: () => router.push('/courses/new'),
        }}
      />
    );
  return <RecordChoices {...props} kind="course" query={query} listOptions={listOptionsByTitle} />;
}

export function LessonChoices({
  courseId,
  ...props
}: ChoicesProps & { courseId: string }): ReactNode {
  const query = useQuery(getCourseOutlineOptions({ path: { course_id: courseId } }));
  return (
    <RecordChoices
      {...props}
      kind="lesson"
      query={query}
      listOptions={({ modules }) => listOptionsByTitle(modules.flatMap(({ lessons }) => lessons))}
    />
  );
}

function listOptionsByName(records: { id: string; name: string }[]): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

function listOptionsByTitle(records: { id: string; title: string }[]): Option<string>[] {
  return records.map(({ id, title }) => ({ value: id, label: title }));
}
