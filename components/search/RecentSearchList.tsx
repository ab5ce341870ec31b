import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import type { RecentSearches } from '@/hooks/useRecentSearches';

export function RecentSearchList({
  searches,
  clearSearches,
  onSelect,
}: RecentSearches & { onSelect: (search: string) => void }): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  if (searches.length === 0)
    return <EmptyState icon="search-outline" title={t('emptyTitle')} message={t('emptyMessage')} />;
  return (
    <Section
      title={t('recent')}
      action={{ label: t('common:actions.clear'), onPress: clearSearches }}
    >
      <RowGroup>
        {searches.map((search) => (
          <Row
            key={search}
            title={search}
            leading={<Icon name="time-outline" size={20} color="muted" />}
            onPress={() => onSelect(search)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
