import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/form/FormScroll';
import { getErrorMessage } from '@/services/api/errors';
import { showToast } from '@/services/toast';

import { CODE_LENGTH, CodeField } from './CodeField';
import { StepCard } from './StepCard';

export interface CodeRequests {
  sendCode: (email: string) => Promise<unknown>;
  verifyCode: (email: string, code: string) => Promise<void>;
}

interface CodeStepProps extends CodeRequests {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, sendCode, verifyCode, onChangeEmail }: CodeStepProps): ReactNode {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  const verification = useMutation({
    mutationFn: (digits: string) => verifyCode(email, digits),
    meta: { showsErrorInline: true },
    onError: (refusal) => setError(getErrorMessage(refusal)),
  });
  const resending = useMutation({
    mutationFn: sendCode,
    onSuccess: () => {
      setCode('');
      setError(undefined);
      showToast({ message: t('code.resent') });
    },
  });

  function submitCode(digits: string): void {
    if (digits.length < CODE_LENGTH) setError(t('code.incomplete'));
    else verification.mutate(digits);
  }

  function changeCode(digits: string): void {
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  }

  return (
    <FormScroll
      footer={
        <Button
          label={t('code.submit')}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepCard title={t('code.title')} message={t('code.message', { email })}>
        <CodeField value={code} onChange={changeCode} error={error} />
      </StepCard>
      <View className="flex-row flex-wrap justify-center">
        <Button
          label={t('code.resend')}
          variant="link"
          size="small"
          isLoading={resending.isPending}
          onPress={() => resending.mutate(email)}
        />
        <Button label={t('code.changeEmail')} variant="link" size="small" onPress={onChangeEmail} />
      </View>
    </FormScroll>
  );
}
