import { useQuery, keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentStatusBadge } from '@/components/appointments/AppointmentStatusBadge';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { FunnelStatusBadge } from '@/components/funnels/FunnelStatusBadge';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useContactList } from '@/hooks/useContactList';
import { searchWorkspaceOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import type { RoutePath } from '@/services/navigation';
import { formatContactSubtitle } from '@/utils/contactAddresses';
import { formatDateTime } from '@/utils/dates';
import { STAGE_TONES } from '@/utils/stages';

import type { SearchKind } from './searchKinds';

interface SearchRow {
  href: RoutePath;
  title: string;
  subtitle?: string;
  leading: ReactNode;
  badge: ReactNode;
}

interface SearchRows {
  rowsByKind: Record<SearchKind, SearchRow[]>;
  isLoading: boolean;
  error: unknown;
  refetch: () => void;
}

/** Contacts come from the contact list, which also searches the device's copy when offline. */
export function useSearchRows(search: string): SearchRows {
  const { t } = useTranslation('contacts');
  const { country, timeZone } = useWorkspace();
  const contactQuery = useContactList({ search });
  const matchQuery = useQuery({
    ...searchWorkspaceOptions({ query: { search } }),
    placeholderData: keepPreviousData,
  });
  const { appointments = [], funnels = [], courses = [] } = matchQuery.data ?? {};
  const unresolvedQueries = [contactQuery, matchQuery].filter((query) => !query.data);

  return {
    isLoading: unresolvedQueries.some((query) => !query.error),
    error: unresolvedQueries.find((query) => query.error)?.error,
    refetch: () => unresolvedQueries.forEach((query) => query.refetch()),
    rowsByKind: {
      contacts: flattenPages(contactQuery.data).map((contact) => ({
        href: `/contact/${contact.id}`,
        title: contact.displayName,
        subtitle: formatContactSubtitle(contact, country),
        leading: <Avatar name={contact.displayName} />,
        badge: <Badge label={t(`stages.${contact.stage}`)} tone={STAGE_TONES[contact.stage]} />,
      })),
      appointments: appointments.map(({ id, name, contact, startAt, color, status }) => ({
        href: `/appointment/${id}`,
        title: contact.displayName,
        subtitle: `${name}\n${formatDateTime(startAt, timeZone)}`,
        leading: <IconTile icon="calendar" tone={color} />,
        badge: <AppointmentStatusBadge status={status} />,
      })),
      funnels: funnels.map(({ id, name, status }) => ({
        href: `/funnels/${id}`,
        title: name,
        leading: <IconTile icon="funnel" tone="blue" />,
        badge: <FunnelStatusBadge status={status} />,
      })),
      courses: courses.map(({ id, title, isPublished }) => ({
        href: `/courses/${id}`,
        title,
        leading: <IconTile icon="school" tone="green" />,
        badge: <FunnelStatusBadge status={isPublished ? 'published' : 'draft'} />,
      })),
    },
  };
}
