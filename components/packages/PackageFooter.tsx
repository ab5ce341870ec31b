import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/Screen';
import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PackageResponse } from '@/services/api/generated';

import { GrantPackageSheet } from './GrantPackageSheet';

export function PackageFooter({ offer }: { offer: PackageResponse }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'packages' });
  const contactPicker = useDisclosure();
  const grantSheet = useDisclosure();
  const shareSheet = useDisclosure();
  const [contact, setContact] = useState<{ id: string; displayName: string }>();
  if (!offer.isOnSale) return null;
  return (
    <>
      <ScreenFooter>
        <Button label={t('addClient')} variant="secondary" onPress={contactPicker.onOpen} />
        <Button label={t('share')} icon="link-outline" onPress={shareSheet.onOpen} />
      </ScreenFooter>
      <ShareLinkSheet
        {...shareSheet}
        title={offer.name}
        message={t('shareMessage')}
        url={offer.url}
      />
      <ContactPickerSheet
        {...contactPicker}
        title={t('chooseClient')}
        onSelect={(selected) => {
          setContact(selected);
          grantSheet.onOpen();
        }}
      />
      {contact && (
        <GrantPackageSheet
          {...grantSheet}
          title={t('addFor', { name: contact.displayName })}
          contactId={contact.id}
          offer={offer}
        />
      )}
    </>
  );
}
