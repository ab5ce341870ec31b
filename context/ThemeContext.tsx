import AsyncStorage from '@react-native-async-storage/async-storage';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColorScheme, View } from 'react-native';

import {
  COLOR_NAMES,
  type Colors,
  COLORS_BY_SCHEME,
  type ColorScheme,
  getColorVariable,
} from '@/utils/theme';

import { createRequiredContext } from './createRequiredContext';

export type ThemePreference = ColorScheme | 'system';

interface Appearance {
  colorScheme: ColorScheme;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const STORAGE_KEY = 'larkline/themePreference';

const [AppearanceContext, useAppearance] = createRequiredContext<Appearance>('AppearanceContext');
const [ColorsContext, useColors] = createRequiredContext<Colors>('ColorsContext');
export { useAppearance, useColors };

/** Sets the colors that class names and useColors resolve to for its descendants. */
export function ColorScope({
  colors,
  className,
  children,
}: PropsWithChildren<{ colors: Colors; className: string }>): ReactNode {
  const variables = useMemo(
    () =>
      vars(Object.fromEntries(COLOR_NAMES.map((name) => [getColorVariable(name), colors[name]]))),
    [colors],
  );
  return (
    <ColorsContext value={colors}>
      <View className={className} style={variables}>
        {children}
      </View>
    </ColorsContext>
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference] = useState<ThemePreference>('system');

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then((stored) => {
      if (stored === 'light' || stored === 'dark') setPreference(stored);
    });
  }, []);

  // System dialogs, share sheets and Android's navigation bar follow the app's native scheme.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  const appearance = useMemo<Appearance>(
    () => ({
      colorScheme: preference === 'system' ? systemScheme : preference,
      preference,
      setPreference: (next) => {
        setPreference(next);
        void AsyncStorage.setItem(STORAGE_KEY, next);
      },
    }),
    [preference, systemScheme],
  );

  return (
    <AppearanceContext value={appearance}>
      <ColorScope colors={COLORS_BY_SCHEME[appearance.colorScheme]} className="flex-1">
        {children}
      </ColorScope>
    </AppearanceContext>
  );
}
