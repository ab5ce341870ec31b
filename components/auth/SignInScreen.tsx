import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { HeaderSurface } from '@/components/common/Header';
import { Logo } from '@/components/common/Logo';
import { Screen } from '@/components/common/Screen';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  useAndroidBack(isCodeSent, () => setIsCodeSent(false));

  return (
    <Screen>
      <SignInHeader />
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={(recipient) => {
            setEmail(recipient);
            setIsCodeSent(true);
          }}
        />
      )}
    </Screen>
  );
}

function SignInHeader(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <HeaderSurface>
      <View className="flex-row items-center gap-2.5">
        <Logo size={44} />
        <AppText variant="title">{t('common:appName')}</AppText>
      </View>
      {!isKeyboardVisible && (
        <View className="gap-4 pb-4 pt-14">
          <AppText variant="figure">{t('tagline')}</AppText>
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
