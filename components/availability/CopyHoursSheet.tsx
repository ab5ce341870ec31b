import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { toggleItem } from '@/utils/arrays';
import { formatWeekday, ISO_WEEKDAYS } from '@/utils/weeklyHours';

interface CopyHoursSheetProps extends SheetControl {
  sourceDay: number;
  onCopy: (targetDays: number[]) => void;
}

export function CopyHoursSheet({
  isOpen,
  onClose,
  sourceDay,
  onCopy,
}: CopyHoursSheetProps): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'hours' });
  const [targetDays, setTargetDays] = useState<number[]>([]);

  function copyHours(): void {
    onClose();
    onCopy(targetDays);
    setTargetDays([]);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('copyTitle', { weekday: formatWeekday(sourceDay) })}
    >
      <RowGroup>
        {ISO_WEEKDAYS.filter((day) => day !== sourceDay).map((day) => (
          <ChoiceRow
            key={day}
            role="checkbox"
            title={formatWeekday(day)}
            isSelected={targetDays.includes(day)}
            onPress={() => setTargetDays(toggleItem(targetDays, day))}
          />
        ))}
      </RowGroup>
      <Button label={t('copySubmit')} isDisabled={targetDays.length === 0} onPress={copyHours} />
    </Sheet>
  );
}
