import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { QueryContent } from '@/components/common/QueryContent';
import { Section } from '@/components/common/Section';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAllPages } from '@/hooks/useAllPages';
import type { PackageResponse } from '@/services/api/generated';
import {
  createPackagePurchaseMutation,
  listPackagesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';
import { formatMinorAmount } from '@/utils/money';

import { NoPackages } from './NoPackages';

interface GrantProps {
  contactId: string;
  onClose: () => void;
}

interface GrantPackageSheetProps extends SheetControl, GrantProps {
  title: string;
  /** Without it, the sheet lists the packages to choose from. */
  offer?: PackageResponse;
}

export function GrantPackageSheet({
  isOpen,
  title,
  offer,
  ...props
}: GrantPackageSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={title}>
      {offer ? <GrantForm {...props} offers={[offer]} /> : <GrantAnyPackage {...props} />}
    </Sheet>
  );
}

function GrantAnyPackage(props: GrantProps): ReactNode {
  const { t } = useTranslation('payments');
  const query = useAllPages(listPackagesOptions());
  return (
    <QueryContent
      query={query}
      subject={t('packages.subject')}
      skeleton={
        <Skeleton>
          <SkeletonRows rowCount={3} />
        </Skeleton>
      }
    >
      {(offers) => <GrantForm {...props} offers={offers} />}
    </QueryContent>
  );
}

function GrantForm({
  contactId,
  onClose,
  offers,
}: GrantProps & { offers: PackageResponse[] }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'grant' });
  const workspace = useWorkspace();
  const [id] = useState(createId);
  const [selectedId, setSelectedId] = useState<string>();
  const [isPaidElsewhere, setIsPaidElsewhere] = useState(true);
  const packageId = selectedId ?? offers[0]?.id;
  const createPurchase = useMutation({
    ...createPackagePurchaseMutation(),
    onSuccess: ({ contact }) => {
      showToast({ message: t(contact.email ? 'addedAndSent' : 'added') });
      onClose();
    },
  });

  function openPackageForm(): void {
    onClose();
    router.push('/package/new');
  }

  if (!packageId) return <NoPackages onCreate={openPackageForm} />;
  return (
    <>
      <RowGroup>
        {offers.map((offer) => (
          <ChoiceRow
            key={offer.id}
            title={offer.name}
            isSelected={offer.id === packageId}
            onPress={() => setSelectedId(offer.id)}
            trailing={
              <AppText variant="row">{formatMinorAmount(offer.priceMinor, workspace)}</AppText>
            }
          />
        ))}
      </RowGroup>
      <Section title={t('payment')}>
        <RowGroup>
          <ChoiceRow
            title={t('paidElsewhere')}
            subtitle={t('paidElsewhereHint')}
            isSelected={isPaidElsewhere}
            onPress={() => setIsPaidElsewhere(true)}
          />
          <ChoiceRow
            title={t('gift')}
            subtitle={t('giftHint')}
            isSelected={!isPaidElsewhere}
            onPress={() => setIsPaidElsewhere(false)}
          />
        </RowGroup>
      </Section>
      <Button
        label={t('confirm')}
        isLoading={createPurchase.isPending}
        onPress={() =>
          createPurchase.mutate({ body: { id, contactId, packageId, isPaidElsewhere } })
        }
      />
    </>
  );
}
