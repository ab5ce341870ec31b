import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SheetBackground, SheetHandle } from '@/components/common/Sheet';
import { useBottomInset } from '@/components/common/tabBarLayout';
import { useColors } from '@/context/ThemeContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import type { EditorStore } from './editorStore';
import { HistoryButtons } from './HistoryButtons';
import { usePanelLayout } from './usePanelLayout';

const INPUT_TOP_GAP = 8;

interface EditorPanelProps extends PropsWithChildren {
  editor: EditorStore;
  title: string;
  /** A new value resets the content and its scroll position. */
  contentKey?: string;
}

/** A bottom sheet without a backdrop, so the canvas above it stays visible and usable. */
export function EditorPanel({ editor, title, contentKey, children }: EditorPanelProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const bottomInset = useBottomInset();
  const { panelHeight, keyboardHeight } = usePanelLayout();
  const isTyping = keyboardHeight > 0;
  // Below a second, higher snap point, the end of the content would be off the screen.
  const snapPoints = useMemo(() => [panelHeight], [panelHeight]);
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);

  function closePanel(): void {
    Keyboard.dismiss();
    editor.selectBlock(null);
  }

  function scrollToFocusedInput(): void {
    if (!isTyping || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: Math.max(y - INPUT_TOP_GAP, 0), animated: false }),
    );
  }

  useAndroidBack(useIsFocused(), closePanel);
  return (
    <BottomSheet
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      // Scrolling the fields back to the top must not close the sheet.
      enableContentPanningGesture={false}
      enablePanDownToClose
      onClose={closePanel}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ boxShadow: `0 -4px 24px ${colors.scrim}33` }}
      handleComponent={SheetHandle}
    >
      <View className="-mt-2 flex-row items-center border-b border-border pl-4">
        <AppText variant="heading" role="heading" numberOfLines={1} className="flex-1">
          {title}
        </AppText>
        <HistoryButtons editor={editor} />
        <Button label={t('actions.done')} variant="link" onPress={closePanel} />
      </View>
      <BottomSheetScrollView
        key={contentKey}
        ref={scrollView}
        // The default, useEffect, unregisters the scroll view after its node is already detached.
        focusHook={useLayoutEffect}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
      >
        <View
          ref={content}
          collapsable={false}
          className="gap-3 px-4 pt-3"
          style={{ paddingBottom: bottomInset }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
