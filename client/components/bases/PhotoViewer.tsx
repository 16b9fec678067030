import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { FlatList, Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { Badge } from "./Badge";
import { IconButton } from "./IconButton";
import { Themed } from "./Themed";
import { ZoomablePicture } from "./ZoomablePicture";

interface Props {
  urls: string[];
  /** The index of the photo to show first, or null while closed. */
  openAt: number | null;
  onClose(): void;
}

function Pages({ urls, openAt, onClose }: Props & { openAt: number }): ReactNode {
  const { width, height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const [shown, setShown] = useState(openAt);
  const [zoomed, setZoomed] = useState(false);

  return (
    <View className="flex-1 bg-black" onAccessibilityEscape={onClose}>
      <StatusBar style="light" />
      <FlatList
        horizontal
        pagingEnabled
        data={urls}
        scrollEnabled={!zoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={openAt}
        windowSize={3}
        getItemLayout={(_urls, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <ZoomablePicture
            url={item}
            alt={`Photo ${index + 1} of ${urls.length}, full screen`}
            width={width}
            height={height}
            zoomed={zoomed}
            onZoomChange={setZoomed}
          />
        )}
      />
      <View
        className="absolute inset-x-4 flex-row items-center justify-between"
        style={{ top: top + 8 }}
      >
        <IconButton icon="close" label="Close photo" className="bg-surface" onPress={onClose} />
        {urls.length > 1 && <Badge tone="neutral" label={`${shown + 1} of ${urls.length}`} />}
      </View>
    </View>
  );
}

/** Photos over the whole screen: swipe between them, and pinch or double-tap to zoom. */
export function PhotoViewer({ urls, openAt, onClose }: Props): ReactNode {
  if (openAt === null) return null;
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <Themed>
          <Pages urls={urls} openAt={openAt} onClose={onClose} />
        </Themed>
      </GestureHandlerRootView>
    </Modal>
  );
}
