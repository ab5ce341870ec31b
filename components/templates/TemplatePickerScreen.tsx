import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FilterChips } from '@/components/common/FilterChips';
import { StackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { useContentBottomPadding } from '@/components/common/tabBarLayout';
import { useAllPages } from '@/hooks/useAllPages';
import type { TemplateCategory } from '@/services/api/generated';
import { listTemplatesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { TemplateCard } from './TemplateCard';
import { useTemplateChoice } from './useTemplateChoice';

export function TemplatePickerScreen(): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'templates' });
  const { funnelId } = useLocalSearchParams<{ funnelId?: string }>();
  const query = useAllPages(listTemplatesOptions());
  const [category, setCategory] = useState<TemplateCategory | 'all'>('all');
  const { chooseTemplate, pendingTemplateId } = useTemplateChoice(funnelId);
  const paddingBottom = useContentBottomPadding();
  const categories = ['all' as const, ...new Set(query.data?.map((template) => template.category))];

  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={query.data && t('count', { count: query.data.length })}
        actions={
          <Button
            label={t('blank')}
            variant="secondary"
            isLoading={pendingTemplateId === null}
            onPress={() => chooseTemplate(null)}
            className="border border-border"
          />
        }
      />
      <QueryContent query={query} subject={t('subject')} skeleton={<TemplateGridSkeleton />}>
        {(templates) => (
          <>
            <FilterChips
              values={categories}
              value={category}
              onChange={setCategory}
              getLabel={(option) => t(`categories.${option}`)}
            />
            <FlashList
              key={category}
              data={templates.filter(
                (template) => category === 'all' || template.category === category,
              )}
              numColumns={2}
              keyExtractor={({ id }) => id}
              contentContainerStyle={{ paddingHorizontal: 10, paddingTop: 8, paddingBottom }}
              renderItem={({ item }) => (
                <TemplateCard
                  template={item}
                  caption={category === 'all' ? t(`categories.${item.category}`) : item.audience}
                  isPending={item.id === pendingTemplateId}
                  onPress={() => chooseTemplate(item.id)}
                  onPreview={() =>
                    router.push({
                      pathname: '/funnels/template',
                      params: { templateId: item.id, funnelId },
                    })
                  }
                />
              )}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function TemplateGridSkeleton(): ReactNode {
  return (
    <View className="flex-1 overflow-hidden p-4">
      <Skeleton>
        {[0, 1, 2].map((rowIndex) => (
          <View key={rowIndex} className="mb-1 flex-row gap-3">
            {[0, 1].map((columnIndex) => (
              <Card key={columnIndex} className="flex-1 gap-2.5 p-3.5">
                <SkeletonBlock className="h-20" />
                <SkeletonBlock className="h-4" />
                <SkeletonBlock className="h-4 w-2/3" />
                <SkeletonBlock className="h-7" />
              </Card>
            ))}
          </View>
        ))}
      </Skeleton>
    </View>
  );
}
