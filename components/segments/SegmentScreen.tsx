import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import { getSegmentOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { SegmentBuilder } from './SegmentBuilder';

export function NewSegmentScreen(): ReactNode {
  return <SegmentBuilder segment={{ rules: [] }} />;
}

export function SegmentScreen(): ReactNode {
  const { t } = useTranslation('segments');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getSegmentOptions({ path: { segment_id: id } }));
  return (
    <QueryScreen query={query} title={t('segment.title')} subject={t('segment.subject')}>
      {/* The key restarts the form when a newer version replaces the cached one. */}
      {(segment) => <SegmentBuilder key={JSON.stringify(segment)} segment={segment} />}
    </QueryScreen>
  );
}
