import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import type { ContactImportResponse } from '@/services/api/generated';

import { CountTiles } from './CountTiles';

export function PreviewCounts({ draft }: { draft: ContactImportResponse }): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'review' });
  const { columns, preview, rowCount } = draft;
  // The stage values to map are part of the preview.
  const context = columns.some(({ target }) => target === 'stage') ? 'stages' : undefined;
  if (!preview)
    return (
      <View className="gap-2 pt-1">
        <CountTilesSkeleton />
        <Notice
          tone="blue"
          icon="hourglass-outline"
          message={t('counting', { count: rowCount, context })}
        />
      </View>
    );
  return (
    <View className="gap-2 pt-1">
      <CountTiles
        tiles={[
          { label: t('new'), count: preview.newCount },
          { label: t('merged'), count: preview.mergedCount },
          { label: t('rejected'), count: preview.rejectedCount },
        ]}
      />
      {preview.rowCount < rowCount && (
        <Notice
          tone="blue"
          icon="information-circle"
          message={t('partialCount', { counted: preview.rowCount, total: rowCount })}
        />
      )}
      {preview.optedOutCount > 0 && (
        <Notice
          tone="amber"
          icon="shield-checkmark"
          title={t('optedOut', { count: preview.optedOutCount })}
          message={t('optedOutMessage')}
        />
      )}
    </View>
  );
}

function CountTilesSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="flex-row gap-2">
        {[0, 1, 2].map((index) => (
          <Card key={index} className="flex-1 gap-2 p-3">
            <SkeletonBlock className="h-6 w-2/3" />
            <SkeletonBlock className="h-2.5 w-1/2" />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}
