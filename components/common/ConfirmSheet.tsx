import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/utils/theme';

import { Button, ButtonRow } from './Button';
import type { IconName } from './Icon';
import { IconHeading } from './IconHeading';
import { Sheet, type SheetControl } from './Sheet';

interface ConfirmSheetProps extends SheetControl, PropsWithChildren {
  icon: IconName;
  /** Red, the default, marks the action as destructive. */
  tone?: Tone;
  title: string;
  /** States the consequences. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  isLoading?: boolean;
  cancelLabel?: string;
  onCancel?: () => void;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  icon,
  tone = 'red',
  title,
  message,
  confirmLabel,
  onConfirm,
  isLoading,
  cancelLabel,
  onCancel = onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTitleHidden>
      <IconHeading icon={icon} tone={tone} title={title} message={message} />
      {children}
      <ButtonRow>
        <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant={tone === 'red' ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
