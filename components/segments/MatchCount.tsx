import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { RetryNotice } from '@/components/common/RetryNotice';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { ColorScope } from '@/context/ThemeContext';
import { useContactCount } from '@/hooks/useContactCount';
import type { RuleMatches } from '@/hooks/useRuleMatches';
import { isNetworkError } from '@/services/api/errors';
import { flattenPages } from '@/services/api/paging';
import { formatCount } from '@/utils/numbers';
import { COLORS_BY_SCHEME } from '@/utils/theme';

const AVATAR_COUNT = 3;

export function MatchCount({ countQuery, contactsQuery }: RuleMatches): ReactNode {
  const { t } = useTranslation('segments');
  const totalCount = useContactCount();

  if (isNetworkError(countQuery.error))
    return <AppText variant="secondary">{t('segment.countOffline')}</AppText>;
  if (countQuery.isError)
    return <RetryNotice message={t('segment.countFailed')} onRetry={countQuery.refetch} />;
  if (!countQuery.data)
    return (
      <Skeleton>
        <SkeletonBlock className="h-9 w-3/5" />
      </Skeleton>
    );
  return (
    <View className="min-h-9 flex-row items-center gap-1">
      <View
        accessible
        role="status"
        aria-live="polite"
        className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5"
      >
        <AppText variant="figure">{formatCount(countQuery.data.count)}</AppText>
        {totalCount !== undefined && (
          <AppText variant="secondary">{t('segment.matchCount', { count: totalCount })}</AppText>
        )}
      </View>
      <ColorScope colors={COLORS_BY_SCHEME.light} className="flex-row gap-1">
        {flattenPages(contactsQuery.data)
          .slice(0, AVATAR_COUNT)
          .map((contact) => (
            <Avatar key={contact.id} name={contact.displayName} size={32} />
          ))}
      </ColorScope>
    </View>
  );
}
