import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { radii } from "@outlend/shared/theme";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/hooks/app/useBackButton";
import { useColours } from "@/hooks/app/useColours";
import { DialogTitle } from "./DialogTitle";
import { IconButton } from "./IconButton";
import { SheetContent } from "./SheetContent";
import { useSheetStack } from "./SheetHost";

interface Props {
  open: boolean;
  onClose(): void;
  title: string;
  children: ReactNode;
  /** Beside the close button, such as "Clear all". */
  headerAction?: ReactNode;
  /** Pinned below the content, which scrolls. */
  footer?: ReactNode;
  /** Takes the full height, for content that grows and shrinks. */
  tall?: boolean;
}

/** The handle, and a strip of the screen behind. */
const TOP_GAP = 40;

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

export function Sheet({
  open,
  onClose,
  title,
  children,
  headerAction,
  footer,
  tall,
}: Props): ReactNode {
  const modal = useRef<BottomSheetModal>(null);
  const presented = useRef(false);
  // A sheet lies over every screen, so it makes way when a notification or a link opens another.
  const shown = useIsFocused() && open;
  const { covered } = useSheetStack(shown);
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const maxHeight = useWindowDimensions().height - insets.top - TOP_GAP;

  useBackButton(shown ? onClose : undefined);
  useEffect(() => {
    if (shown === presented.current) return;
    presented.current = shown;
    Keyboard.dismiss();
    if (shown) modal.current?.present();
    else modal.current?.dismiss();
  }, [shown]);

  function onSwipedAway(): void {
    if (!presented.current) return;
    presented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={onSwipedAway}
      stackBehavior="push"
      accessible={false}
      enableContentPanningGesture={false}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colours.surface, borderRadius: radii.sheet }}
      handleIndicatorStyle={{ backgroundColor: colours.line, width: 40 }}
    >
      <BottomSheetView>
        <View
          role="dialog"
          aria-hidden={covered}
          aria-label={title}
          onAccessibilityEscape={onClose}
          collapsable={false}
          style={{
            maxHeight,
            height: tall ? maxHeight : undefined,
            paddingBottom: Math.max(keyboardHeight, insets.bottom),
          }}
        >
          <View className="flex-row items-center pl-4 pr-1.5">
            <DialogTitle variant="title" className="flex-1">
              {title}
            </DialogTitle>
            {headerAction}
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <SheetContent keyboardUp={keyboardHeight > 0}>{children}</SheetContent>
          {footer ? <View className="gap-2 border-t border-line px-4 py-3">{footer}</View> : null}
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}
