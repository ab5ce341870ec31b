import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { ColorName } from '@/utils/theme';

// The capture group makes String#split return each URL, at the odd indexes.
const URL_PATTERN = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)])/;

export function LinkedText({ text, color }: { text: string; color: ColorName }): ReactNode {
  return (
    <AppText color={color} selectable>
      {text.split(URL_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            className="underline"
            onPress={() => void openBrowserAsync(part)}
          >
            {part}
          </Text>
        ),
      )}
    </AppText>
  );
}
