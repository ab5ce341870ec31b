import { type ReactNode, useState } from 'react';

import { useAndroidBack } from '@/hooks/useAndroidBack';

import { type CodeRequests, CodeStep } from './CodeStep';
import { EmailStep, type EmailStepProps } from './EmailStep';

type EmailCodeFlowProps = CodeRequests & Omit<EmailStepProps, 'initialEmail' | 'onCodeSent'>;

/** Asks for an email address, then for the code sent to it. `children` go below the first step. */
export function EmailCodeFlow({ verifyCode, ...emailStep }: EmailCodeFlowProps): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  useAndroidBack(isCodeSent, () => setIsCodeSent(false));

  return isCodeSent ? (
    <CodeStep
      email={email}
      sendCode={emailStep.sendCode}
      verifyCode={verifyCode}
      onChangeEmail={() => setIsCodeSent(false)}
    />
  ) : (
    <EmailStep
      {...emailStep}
      initialEmail={email}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
