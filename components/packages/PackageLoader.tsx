import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import type { PackageResponse } from '@/services/api/generated';
import { getPackageOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Loads the package that the route's `id` names. */
export function PackageLoader({
  children,
}: {
  children: (offer: PackageResponse) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'packages' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getPackageOptions({ path: { package_id: id } }));
  return (
    <QueryScreen query={query} title={t('title')} subject={t('detailSubject')}>
      {children}
    </QueryScreen>
  );
}
