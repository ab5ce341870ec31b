import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/utils/theme';

import { AppText, MAX_TILE_FONT_SCALE } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Sheet, type SheetControl } from './Sheet';
import { Touchable } from './Touchable';

export interface SheetAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface ActionSheetProps extends SheetControl {
  title: string;
  actions: SheetAction[];
}

/** A grid of action tiles. Choosing one closes the sheet. */
export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps): ReactNode {
  // Two or four tiles would leave a gap in a row of three.
  const tileWidth = [2, 4].includes(actions.length) ? 'w-1/2' : 'w-1/3';
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View className="-m-1 flex-row flex-wrap">
        {actions.map(({ label, icon, tone, onPress }) => (
          <View key={label} className={`p-1 ${tileWidth}`}>
            <Touchable
              onPress={() => {
                onClose();
                onPress();
              }}
              className="grow items-center gap-2 rounded-card border border-border px-0.5 py-3"
            >
              <IconTile icon={icon} tone={tone} />
              <AppText
                variant="label"
                color={tone === 'red' ? 'red' : 'primary'}
                maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
                className="text-center"
              >
                {label}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
