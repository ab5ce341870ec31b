import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { RowGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import type { Stage } from '@/services/api/generated';
import { STAGE_TONES, STAGES } from '@/utils/stages';

import { STAGE_ICONS } from './stageIcons';

interface StageSheetProps extends SheetControl {
  title: string;
  currentStage?: Stage;
  onSelect: (stage: Stage) => void;
}

export function StageSheet({
  isOpen,
  onClose,
  title,
  currentStage,
  onSelect,
}: StageSheetProps): ReactNode {
  const { t } = useTranslation(['segments', 'contacts']);

  function selectStage(stage: Stage): void {
    onClose();
    onSelect(stage);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <RowGroup>
        {STAGES.map((stage) => (
          <Row
            key={stage}
            title={t(`contacts:stages.${stage}`)}
            leading={<IconTile icon={STAGE_ICONS[stage]} tone={STAGE_TONES[stage]} size={34} />}
            trailing={stage === currentStage ? <Badge label={t('board.currentStage')} /> : null}
            onPress={stage === currentStage ? undefined : () => selectStage(stage)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
