import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/Card';
import { EmptyState, NoSearchResults } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { isNetworkError } from '@/services/api/errors';
import type { RoutePath } from '@/services/navigation';

import { SEARCH_KINDS, type SearchScope } from './searchKinds';
import { useSearchRows } from './useSearchRows';

const PREVIEW_ROW_COUNT = 3;
const MAX_ROW_COUNT = 50;

interface SearchResultsProps {
  search: string;
  scope: SearchScope;
  onScopeChange: (scope: SearchScope) => void;
  onOpen: (href: RoutePath) => void;
  onClear: () => void;
}

export function SearchResults({
  search,
  scope,
  onScopeChange,
  onOpen,
  onClear,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const { rowsByKind, isLoading, error, refetch } = useSearchRows(search);
  const kinds = (scope === 'all' ? SEARCH_KINDS : [scope]).filter(
    (kind) => rowsByKind[kind].length > 0,
  );
  const rowLimit = scope === 'all' ? PREVIEW_ROW_COUNT : MAX_ROW_COUNT;

  if (kinds.length === 0) {
    if (isLoading)
      return (
        <Skeleton>
          <SkeletonRows rowCount={4} />
        </Skeleton>
      );
    if (error) return <ErrorState error={error} subject={t('subject')} onRetry={refetch} />;
    if (SEARCH_KINDS.some((kind) => rowsByKind[kind].length > 0))
      return (
        <EmptyState
          icon="search-outline"
          tone="slate"
          title={t('otherScopes.title', { scope: t(`scopes.${scope}`) })}
          message={t('otherScopes.message', { search })}
          action={{
            label: t('otherScopes.action'),
            variant: 'tinted',
            onPress: () => onScopeChange('all'),
          }}
        />
      );
    return <NoSearchResults search={search} onClear={onClear} />;
  }
  return (
    <>
      {Boolean(error) && (
        <Notice
          tone="amber"
          icon="alert-circle-outline"
          message={t(isNetworkError(error) ? 'offline' : 'incomplete')}
          action={{ label: t('common:actions.retry'), onPress: refetch }}
        />
      )}
      {kinds.map((kind) => {
        const rows = rowsByKind[kind];
        const hasMoreRows = scope === 'all' && rows.length > rowLimit;
        const seeAll = { label: t('seeAll'), onPress: () => onScopeChange(kind) };
        return (
          <Section key={kind} title={t(`scopes.${kind}`)} action={hasMoreRows ? seeAll : undefined}>
            <RowGroup>
              {rows.slice(0, rowLimit).map(({ href, ...row }) => (
                <Row key={href} {...row} onPress={() => onOpen(href)} />
              ))}
            </RowGroup>
          </Section>
        );
      })}
      {scope !== 'all' && rowsByKind[scope].length >= MAX_ROW_COUNT && (
        <AppText variant="caption" className="text-center">
          {t('truncated', { rowCount: MAX_ROW_COUNT })}
        </AppText>
      )}
    </>
  );
}
