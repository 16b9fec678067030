import { useRef, type ReactNode } from "react";
import { ScrollView, TextInput, View, type LayoutChangeEvent } from "react-native";

const GAP_BELOW_FIELD = 32;

interface Props {
  keyboardUp: boolean;
  children: ReactNode;
}

/** The part of a sheet that scrolls. */
export function SheetContent({ keyboardUp, children }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // The keyboard shortens this view, and iOS would leave the field being typed in out of sight.
  function showFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!keyboardUp || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const hidden = top + height + GAP_BELOW_FIELD - layout.height;
        if (hidden > 0) scroller.current?.scrollTo({ y: Math.min(hidden, top) });
      },
    );
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={showFocusedField}>
      <View ref={content} className="gap-4 px-4 pb-4 pt-2">
        {children}
      </View>
    </ScrollView>
  );
}
