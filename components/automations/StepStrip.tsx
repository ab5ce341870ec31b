import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';

import { STEP_STYLES, type StepType } from './stepTypes';

const MAX_TILE_COUNT = 4;

/** A miniature of the top-level steps, aligned with the text of the Row above it. */
export function StepStrip({ steps }: { steps: { type: StepType }[] }): ReactNode {
  if (steps.length === 0) return null;
  return (
    <View aria-hidden className="flex-row flex-wrap items-center gap-1 pb-3 pl-[68px] pr-2">
      {steps.slice(0, MAX_TILE_COUNT).map(({ type }, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="chevron-forward" size={12} color="muted" />}
          <IconTile {...STEP_STYLES[type]} size={28} />
        </Fragment>
      ))}
      {steps.length > MAX_TILE_COUNT && <Badge label={`+${steps.length - MAX_TILE_COUNT}`} />}
    </View>
  );
}
