import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, ScrollView, Keyboard } from 'react-native';

import { FilterChips } from '@/components/common/FilterChips';
import { BackButton, HeaderSurface } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { useContentBottomPadding } from '@/components/common/tabBarLayout';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { useRecentSearches } from '@/hooks/useRecentSearches';

import { RecentSearchList } from './RecentSearchList';
import { SEARCH_KINDS, type SearchScope } from './searchKinds';
import { SearchResults } from './SearchResults';

const SCOPES: SearchScope[] = ['all', ...SEARCH_KINDS];

export function SearchScreen(): ReactNode {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const [scope, setScope] = useState<SearchScope>('all');
  const search = useDebouncedSearch(text);
  const recent = useRecentSearches();

  return (
    <Screen>
      <HeaderSurface>
        <View className="min-h-12 flex-row items-center gap-2">
          <BackButton />
          <View className="flex-1">
            <SearchBar value={text} onChange={setText} placeholder={t('placeholder')} autoFocus />
          </View>
        </View>
      </HeaderSurface>
      <FilterChips
        values={SCOPES}
        value={scope}
        onChange={setScope}
        getLabel={(name) => t(`scopes.${name}`)}
      />
      {/* The content does not fill the screen: the keyboard would cover a centered message. */}
      <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
        <View className="gap-2 px-4 pt-1" style={{ paddingBottom: useContentBottomPadding() }}>
          {search === '' ? (
            <RecentSearchList {...recent} onSelect={setText} />
          ) : (
            <SearchResults
              search={search}
              scope={scope}
              onScopeChange={setScope}
              onClear={() => setText('')}
              onOpen={(href) => {
                Keyboard.dismiss();
                recent.addSearch(search);
                router.push(href);
              }}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
