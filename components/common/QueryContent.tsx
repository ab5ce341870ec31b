import type { ReactNode } from 'react';

import { getErrorCode } from '@/services/api/errors';
import type { QueryState } from '@/services/api/queryState';

import { ErrorState } from './ErrorState';
import { StackHeader } from './Header';
import { Screen, ScreenScroll } from './Screen';
import { ScreenSkeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Completes "We couldn't load …". */
  subject: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data stays visible after a failed refetch, unless the record no longer exists. */
function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return error && getErrorCode(error) === 'not_found' ? undefined : data;
}

/** Fills the area below a header with the data, a skeleton or an error. */
export function QueryContent<Data>({
  query,
  subject,
  skeleton = <ScreenSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (!query.error) return skeleton;
  return (
    <ScreenScroll>
      <ErrorState error={query.error} subject={subject} onRetry={query.refetch} />
    </ScreenScroll>
  );
}

/** For a pushed screen whose header needs the data: `children` renders the whole screen. */
export function QueryScreen<Data>({
  title,
  ...props
}: QueryContentProps<Data> & { title: string }): ReactNode {
  const data = getVisibleData(props.query);
  if (data !== undefined) return props.children(data);
  return (
    <Screen>
      <StackHeader title={title} />
      <QueryContent {...props} />
    </Screen>
  );
}
