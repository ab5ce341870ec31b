import {
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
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

interface FormScrollProps extends PropsWithChildren {
  footer: ReactNode;
  /** Pass it to a SortableList as `scrollableRef`, so that a drag scrolls the form. */
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** Scrolling fields with a footer. Both stay above the keyboard. */
export function FormScroll({ footer, scrollRef, children }: FormScrollProps): ReactNode {
  const defaultScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollView = scrollRef ?? defaultScrollRef;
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
    [scrollView],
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
