import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/context/ThemeContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { RADII } from '@/utils/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFooter, type ScrollViewRef } from './Screen';
import { useBottomInset } from './tabBarLayout';
import { useSynchronousContent } from './useSynchronousContent';

const TOP_GAP = 24;
const TALL_SNAP_POINTS = ['92%'];
const ANIMATION = { duration: 220 };

export interface SheetControl {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, and not when `isOpen` turns false. */
  onClose: () => void;
}

interface SheetProps extends SheetControl, PropsWithChildren {
  title: string;
  /** The content draws the title itself. */
  isTitleHidden?: boolean;
  /** A fixed height, for content that changes while the user searches. */
  isTall?: boolean;
  /** A row of buttons that stays below the scrolling content. */
  footer?: ReactNode;
  /** Pass it to a SortableList as `scrollableRef`, so that a drag scrolls the sheet. */
  scrollRef?: ScrollViewRef;
}

/** A bottom sheet. Its children mount on opening, outside the screen's own React contexts. */
export function Sheet(props: SheetProps): ReactNode {
  // Each opening gets its own modal, so reopening during the closing animation works.
  const [opening, setOpening] = useState({ count: 0, isOpen: false });
  if (opening.isOpen !== props.isOpen)
    setOpening({ count: opening.count + Number(props.isOpen), isOpen: props.isOpen });
  return opening.count > 0 && <SheetModal key={opening.count} {...props} />;
}

function SheetModal({
  isOpen,
  onClose,
  title,
  isTitleHidden = false,
  isTall = false,
  footer,
  scrollRef,
  children,
}: SheetProps): ReactNode {
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const topInset = useSafeAreaInsets().top + TOP_GAP;
  const bottomInset = useBottomInset();
  const { height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);

  useAndroidBack(isOpen, onClose);
  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modal.current?.present();
    else modal.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  const content = useSynchronousContent(
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="flex-1"
    >
      <BottomSheetScrollView
        ref={scrollRef}
        // The default, useEffect, unregisters the scroll view after its node is already detached.
        focusHook={useLayoutEffect}
        keyboardShouldPersistTaps="handled"
        // A dynamic height is measured from the content, so there a spacer makes room for the footer.
        style={{ marginBottom: footer && isTall ? footerHeight : 0 }}
        contentContainerStyle={{
          gap: 12,
          paddingHorizontal: 16,
          paddingBottom: footer ? 0 : bottomInset + 4,
        }}
      >
        {!isTitleHidden && <SheetTitle title={title} onClose={onClose} />}
        {children}
        {footer ? <View style={{ height: isTall ? 0 : footerHeight }} /> : null}
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          className="absolute inset-x-0 bottom-0"
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </View>
      ) : null}
    </View>,
  );

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      topInset={topInset}
      enableDynamicSizing={!isTall}
      maxDynamicContentSize={height - topInset}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {content}
    </BottomSheetModal>
  );
}

export function SheetTitle({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mb-1 -mr-2 flex-row items-center">
      <AppText variant="heading" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </AppText>
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
    </View>
  );
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.5}
      style={[style, { backgroundColor: useColors().scrim }]}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      style={[
        style,
        {
          backgroundColor: useColors().card,
          borderTopLeftRadius: RADII.sheet,
          borderTopRightRadius: RADII.sheet,
        },
      ]}
    />
  );
}

export function SheetHandle(): ReactNode {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}
