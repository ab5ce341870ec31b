import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import type { Tone } from '@/utils/theme';

interface Explanation {
  textKey: `rules.${'merging' | 'consent' | 'undo'}` | `undo.${'contacts' | 'tags' | 'kept'}`;
  icon: IconName;
  tone: Tone;
}

export function ExplanationRows({ items }: { items: readonly Explanation[] }): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <RowGroup>
      {items.map(({ textKey, icon, tone }) => (
        <Row
          key={textKey}
          title={t(`${textKey}.title`)}
          subtitle={t(`${textKey}.message`)}
          leading={<IconTile icon={icon} tone={tone} />}
        />
      ))}
    </RowGroup>
  );
}
