import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';

const ROWS = ['123', '456', '789', '*0#'];
const LETTERS_BY_TONE: Record<string, string> = {
  // A blank line aligns this digit with the others in its row.
  1: '\u00A0',
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
};

interface KeypadProps {
  sentTones: string;
  onPress: (tone: string) => void;
}

export function Keypad({ sentTones, onPress }: KeypadProps): ReactNode {
  return (
    <View className="gap-2">
      <AppText
        variant="title"
        numberOfLines={1}
        ellipsizeMode="head"
        className="min-h-9 text-center"
      >
        {sentTones}
      </AppText>
      {ROWS.map((row) => (
        <View key={row} className="flex-row gap-2">
          {[...row].map((tone) => (
            <Touchable
              key={tone}
              aria-label={tone}
              onPress={() => onPress(tone)}
              className="min-h-14 flex-1 items-center justify-center rounded-card bg-card py-1"
            >
              <AppText variant="title">{tone}</AppText>
              {tone in LETTERS_BY_TONE && (
                <AppText variant="caption">{LETTERS_BY_TONE[tone]}</AppText>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
