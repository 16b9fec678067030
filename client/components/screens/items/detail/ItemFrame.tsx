import type { ItemSummary } from "@outlend/shared/contracts/items";
import { useState, type ReactNode, type Ref } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineBanner } from "@/components/bases/OfflineBanner";
import { Text } from "@/components/bases/Text";
import { usePullToRefresh } from "@/components/bases/usePullToRefresh";
import { formatFacts } from "@/format/outfits";
import { HEADER_HEIGHT, ItemHeader } from "./ItemHeader";
import { PhotoCarousel } from "./PhotoCarousel";

interface Props {
  item: ItemSummary;
  photoUrls: string[];
  footer: ReactNode;
  children: ReactNode;
  onReport?(): void;
  onRefresh?(): Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** Of the screen's height. On a short phone the photos are cropped, to leave room for the title. */
const MOST_FOR_PHOTOS = 0.62;

/** The photos, the title and the buttons that float over them. */
export function ItemFrame(props: Props): ReactNode {
  const { item, photoUrls, footer, children, onReport, onRefresh, scrollRef } = props;
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const [pastPhotos, setPastPhotos] = useState(false);
  const photoHeight = Math.round(Math.min((width * 4) / 3, height * MOST_FOR_PHOTOS));

  return (
    <View className="flex-1 bg-page">
      <ItemHeader item={item} solid={pastPhotos} onReport={onReport} />
      <ScrollView
        ref={scrollRef}
        contentContainerClassName="gap-3 px-4 pb-4"
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setPastPhotos(contentOffset.y > photoHeight - top - HEADER_HEIGHT)
        }
      >
        <View className="-mx-4 mb-1">
          <PhotoCarousel urls={photoUrls} width={width} height={photoHeight} />
          <OfflineBanner />
        </View>
        <View>
          <Text variant="title">{item.title}</Text>
          <Text variant="detail">{formatFacts(item)}</Text>
        </View>
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}
