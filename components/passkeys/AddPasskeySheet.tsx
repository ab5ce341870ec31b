import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { TextField } from '@/components/form/TextField';
import { usePasskeyRegistration } from '@/hooks/usePasskeys';
import { showToast } from '@/services/toast';

import { PasskeyErrorNotice } from './PasskeyErrorNotice';

const MAX_NAME_LENGTH = 60;

export function AddPasskeySheet({ isOpen, onClose }: SheetControl): ReactNode {
  const { t } = useTranslation('device');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('passkeys.add')}>
      <PasskeyForm onAdded={onClose} />
    </Sheet>
  );
}

function PasskeyForm({ onAdded }: { onAdded: () => void }): ReactNode {
  const { t } = useTranslation(['device', 'common']);
  const [name, setName] = useState('');
  const registration = usePasskeyRegistration();

  function addPasskey(): void {
    registration.mutate(name.trim() || t('passkeys.defaultName'), {
      onSuccess: () => {
        showToast({ message: t('passkeys.added') });
        onAdded();
      },
    });
  }

  return (
    <>
      <TextField
        label={t('passkeys.name')}
        hint={t('passkeys.nameHint')}
        placeholder={t('passkeys.defaultName')}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChange={setName}
        onSubmitEditing={addPasskey}
      />
      <PasskeyErrorNotice error={registration.error} />
      <Button
        label={t('common:actions.continue')}
        icon="finger-print"
        isLoading={registration.isPending}
        onPress={addPasskey}
      />
    </>
  );
}
