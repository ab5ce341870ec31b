import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { HeaderSurface } from '@/components/common/Header';
import { Logo } from '@/components/common/Logo';
import { Screen } from '@/components/common/Screen';
import { PasskeySignInButton } from '@/components/passkeys/PasskeySignInButton';
import { useSession } from '@/context/SessionContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { EmailCodeFlow } from './EmailCodeFlow';
import { useUserCodeRequests } from './useUserCodeRequests';

const MIN_HEIGHT_FOR_LARGE_HEADER = 720;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'courses']);
  const codeRequests = useUserCodeRequests();
  const { hasExpired } = useSession();

  return (
    <Screen>
      <SignInHeader />
      <EmailCodeFlow
        title={t('email.title')}
        message={t('email.message')}
        placeholder={t('email.placeholder')}
        expiryMessage={hasExpired ? t('sessionExpired') : undefined}
        {...codeRequests}
      >
        <PasskeySignInButton />
        <Button
          label={t('courses:portal.entry')}
          variant="link"
          size="small"
          icon="school-outline"
          onPress={() => router.push('/portal/sign-in')}
        />
      </EmailCodeFlow>
    </Screen>
  );
}

function SignInHeader(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height } = useWindowDimensions();
  const isCompact = useIsNarrowScreen() || height < MIN_HEIGHT_FOR_LARGE_HEADER;
  return (
    <HeaderSurface>
      <View className="flex-row items-center gap-2.5">
        <Logo size={44} />
        <AppText variant="title">{t('common:appName')}</AppText>
      </View>
      {!isKeyboardVisible && (
        <View className={isCompact ? 'gap-3 pb-1 pt-2' : 'gap-4 pb-4 pt-14'}>
          <AppText variant={isCompact ? 'title' : 'figure'} maxFontSizeMultiplier={1.1}>
            {t('tagline')}
          </AppText>
          <View className="flex-row flex-wrap gap-2">
            <Badge label={t('features.contacts')} icon="people" tone="sky" />
            <Badge label={t('features.bookings')} icon="calendar" tone="violet" />
            <Badge label={t('features.payments')} icon="card" tone="green" />
          </View>
        </View>
      )}
    </HeaderSurface>
  );
}
