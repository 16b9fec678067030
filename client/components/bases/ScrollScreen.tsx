import { useState, type ReactNode, type Ref } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionBar } from "./ActionBar";
import { Screen } from "./Screen";
import { usePullToRefresh } from "./usePullToRefresh";

interface Props {
  header: ReactNode;
  children: ReactNode;
  /** The main action, pinned to the bottom. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A page or a form. The focused field and the footer both stay above the keyboard. */
export function ScrollScreen({ header, children, footer, onRefresh, scrollRef }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + 40}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{
          flexGrow: 1,
          gap: 16,
          padding: 16,
          paddingBottom: footer ? 16 : 16 + bottom,
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <ActionBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ActionBar>
      ) : null}
    </Screen>
  );
}
