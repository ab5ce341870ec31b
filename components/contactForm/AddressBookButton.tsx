import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useAdapters } from '@/context/AdaptersContext';
import type { AddressBookEntry } from '@/services/device/addressBook';

export function AddressBookButton({
  onPick,
}: {
  onPick: (entry: AddressBookEntry) => void;
}): ReactNode {
  const { t } = useTranslation('contacts');
  const { addressBook } = useAdapters();
  const [isDenied, setIsDenied] = useState(false);
  const picking = useMutation({
    mutationFn: async () => {
      const isGranted = await addressBook.requestAccess();
      setIsDenied(!isGranted);
      return isGranted ? addressBook.pickEntry() : null;
    },
    onSuccess: (entry) => entry && onPick(entry),
    meta: { skipsRefetch: true },
  });
  return (
    <>
      <Button
        label={t('form.addressBook')}
        icon="person-circle-outline"
        variant="tinted"
        onPress={picking.mutate}
        className="mt-1"
      />
      {isDenied && (
        <Notice
          tone="amber"
          icon="lock-closed"
          message={t('form.addressBookDenied')}
          action={{ label: t('form.openSettings'), onPress: () => void openSettings() }}
        />
      )}
    </>
  );
}
