import { type PropsWithChildren, type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { ScreenFooter } from '@/components/common/Screen';
import { useBottomInset } from '@/components/common/tabBarLayout';

import { type FormLayout, FormLayoutContext } from './FormLayoutContext';

// Leaves room for the hint or error under the focused field.
const FIELD_CLEARANCE = 40;
const FOOTER_PADDING = 12;

/** Scrolling fields with a footer. Both stay above the keyboard. */
export function FormScroll({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>): ReactNode {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  const layout = useMemo<FormLayout>(
    () => ({
      inputs: new Set(),
      scrollToField: (field) => {
        if (!content.current) return;
        field.measureLayout(content.current, (_x, y) =>
          scrollView.current?.scrollTo({ y: Math.max(y - 2 * FIELD_CLEARANCE, 0) }),
        );
      },
    }),
    [],
  );

  return (
    <FormLayoutContext value={layout}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} collapsable={false} className="gap-2 px-4 pb-6 pt-2">
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset - FOOTER_PADDING }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </FormLayoutContext>
  );
}
