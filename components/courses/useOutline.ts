import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { CourseOutline, ModuleOutline } from '@/services/api/generated';
import {
  getCourseOutlineOptions,
  reorderCourseOutlineMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { QueryState } from '@/services/api/queryState';

interface Outline {
  query: QueryState<CourseOutline>;
  /** Shows the order at once. The saved order returns if the server refuses it. */
  saveOrder: (modules: ModuleOutline[]) => void;
}

export function useOutline(courseId: string): Outline {
  const queryClient = useQueryClient();
  const path = { course_id: courseId };
  const options = getCourseOutlineOptions({ path });
  const query = useQuery(options);
  const reordering = useMutation({ ...reorderCourseOutlineMutation(), scope: { id: courseId } });

  function saveOrder(modules: ModuleOutline[]): void {
    const previousOutline = query.data;
    const orders = modules.map(({ id, lessons }) => ({
      id,
      lessonIds: lessons.map((lesson) => lesson.id),
    }));
    queryClient.setQueryData(options.queryKey, { modules });
    reordering.mutate(
      { path, body: { modules: orders } },
      {
        onError: () => {
          queryClient.setQueryData(options.queryKey, previousOutline);
          void query.refetch();
        },
      },
    );
  }

  return { query, saveOrder };
}
