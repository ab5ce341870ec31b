import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/AddButton';
import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { useContactCount } from '@/hooks/useContactCount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { SegmentResponse } from '@/services/api/generated';
import { listSegmentsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import { getAvatarTone } from '@/utils/avatars';

import { summarizeRuleSet } from './ruleSummary';
import { useRuleFields } from './useRuleFields';

interface SegmentListProps {
  onShowContacts: (segment: SegmentResponse) => void;
}

export function SegmentList({ onShowContacts }: SegmentListProps): ReactNode {
  const { t } = useTranslation('segments');
  const query = usePagedQuery(listSegmentsOptions());
  const { getDefinition } = useRuleFields();
  const createAction = { label: t('segment.new'), onPress: () => router.push('/segment/new') };
  return (
    <PagedList
      query={query}
      subject={t('segment.listSubject')}
      header={flattenPages(query.data).length > 0 ? <AddButton {...createAction} /> : undefined}
      empty={
        <EmptyState
          icon="pie-chart-outline"
          tone="violet"
          title={t('segment.emptyTitle')}
          message={t('segment.emptyMessage')}
          action={{ ...createAction, icon: 'add' }}
        />
      }
      renderItem={(segment) => (
        <SegmentCard
          segment={segment}
          summary={summarizeRuleSet(segment, getDefinition)}
          onShowContacts={onShowContacts}
        />
      )}
    />
  );
}

function SegmentCard({
  segment,
  summary,
  onShowContacts,
}: SegmentListProps & { segment: SegmentResponse; summary: string }): ReactNode {
  const { t } = useTranslation('segments');
  const count = useContactCount({ segmentId: segment.id });
  return (
    <RowGroup>
      <Row
        title={segment.name}
        subtitle={summary}
        leading={<IconTile icon="pie-chart" tone={getAvatarTone(segment.name)} />}
        onPress={() => router.push(`/segment/${segment.id}`)}
      />
      <Touchable
        onPress={() => onShowContacts(segment)}
        className="min-h-11 flex-row items-center gap-1.5 px-3.5"
      >
        <Icon name="people-outline" size={16} />
        <AppText variant="label" color="secondary" className="flex-1">
          {count === undefined ? '' : t('contactCount', { count })}
        </AppText>
        <AppText variant="label" color="blue">
          {t('segment.seeContacts')}
        </AppText>
      </Touchable>
    </RowGroup>
  );
}
