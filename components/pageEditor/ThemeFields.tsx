import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Touchable } from '@/components/common/Touchable';
import type { FontPair, PageTheme } from '@/services/api/generated';

import type { EditorStore } from './editorStore';
import { PAGE_FONTS } from './pageFonts';

interface ThemeFieldsProps {
  editor: EditorStore;
  themes: PageTheme[];
  theme: PageTheme;
  fontPair: FontPair;
}

export function ThemeFields({ editor, themes, theme, fontPair }: ThemeFieldsProps): ReactNode {
  const { t } = useTranslation(['funnels', 'settings']);
  const [tab, setTab] = useState<'colors' | 'fonts'>('colors');
  return (
    <>
      <SegmentedControl
        label={t('theme.title')}
        options={[
          { value: 'colors', label: t('theme.colors') },
          { value: 'fonts', label: t('theme.fonts') },
        ]}
        value={tab}
        onChange={setTab}
      />
      <View className="-mx-1 flex-row flex-wrap gap-y-2">
        {tab === 'colors'
          ? themes.map((option) => (
              <ThemeTile
                key={option.id}
                label={option.name}
                theme={option}
                fontPair={option.fontPair}
                isSelected={option.id === theme.id}
                onPress={() => editor.updatePage({ themeId: option.id })}
              />
            ))
          : (Object.keys(PAGE_FONTS) as FontPair[]).map((option) => (
              <ThemeTile
                key={option}
                label={t(`settings:brand.fontPairs.${option}`)}
                theme={theme}
                fontPair={option}
                isSelected={option === fontPair}
                onPress={() => editor.updatePage({ fontPair: option })}
              />
            ))}
      </View>
    </>
  );
}

interface ThemeTileProps {
  label: string;
  theme: PageTheme;
  fontPair: FontPair;
  isSelected: boolean;
  onPress: () => void;
}

function ThemeTile({ label, theme, fontPair, isSelected, onPress }: ThemeTileProps): ReactNode {
  const colors = theme.surfaces.page;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="w-1/3 gap-0.5"
    >
      <View
        className={`rounded-card border-2 p-0.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
      >
        <View
          className="h-14 flex-row items-center justify-center gap-2 rounded-input border border-border"
          style={{ backgroundColor: colors.background }}
        >
          <Text
            allowFontScaling={false}
            style={{ color: colors.text, fontFamily: PAGE_FONTS[fontPair].heading, fontSize: 24 }}
          >
            Aa
          </Text>
          <View
            className="h-4 w-7"
            style={{ backgroundColor: colors.accent, borderRadius: theme.buttonRadius / 3 }}
          />
        </View>
      </View>
      <AppText variant="badge" color={isSelected ? 'blue' : 'secondary'} className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
