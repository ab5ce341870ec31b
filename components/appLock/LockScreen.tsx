import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Logo } from '@/components/common/Logo';
import { useBottomInset } from '@/components/common/tabBarLayout';
import { useSignOut } from '@/components/settings/useSignOut';
import { ColorScope } from '@/context/ThemeContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { HEADER_COLORS } from '@/utils/theme';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation(['device', 'auth']);
  const paddingBottom = useBottomInset();
  const { requestSignOut, signOutSheet } = useSignOut();
  useAndroidBack(true, () => BackHandler.exitApp());

  const promptUser = useEffectEvent(onUnlock);
  useEffect(() => {
    Keyboard.dismiss();
    promptUser();
  }, []);

  return (
    <>
      <ColorScope colors={HEADER_COLORS} className="flex-1">
        <View className="flex-1 gap-1 overflow-hidden bg-header px-4" style={{ paddingBottom }}>
          <View className="absolute -right-24 -top-24 h-80 w-80 rounded-full bg-header-circle" />
          <View className="flex-1 items-center justify-center gap-2">
            <Logo size={96} />
            <AppText variant="title" role="heading" className="mt-2 text-center">
              {t('appLock.title')}
            </AppText>
            <AppText color="secondary" className="max-w-64 text-center">
              {t('appLock.message')}
            </AppText>
          </View>
          <Button label={t('appLock.unlock')} icon="lock-open-outline" onPress={onUnlock} />
          <Button label={t('auth:signOut')} variant="link" onPress={requestSignOut} />
        </View>
      </ColorScope>
      {signOutSheet}
    </>
  );
}
