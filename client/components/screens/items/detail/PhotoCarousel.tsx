import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import { Badge } from "@/components/bases/Badge";
import { PhotoViewer } from "@/components/bases/PhotoViewer";
import { Picture } from "@/components/bases/Picture";

interface Props {
  urls: string[];
  width: number;
  height: number;
}

export function PhotoCarousel({ urls, width, height }: Props): ReactNode {
  const [shown, setShown] = useState(0);
  const [enlarged, setEnlarged] = useState<number | null>(null);
  // The end of a swipe mustn't count as a tap on the photo.
  const [swiping, setSwiping] = useState(false);

  return (
    <View style={{ height }}>
      <Carousel
        data={urls}
        style={{ width, height }}
        scrollEnabled={urls.length > 1}
        onScrollStart={() => setSwiping(true)}
        onSnapToItem={(index) => {
          setShown(index);
          setSwiping(false);
        }}
        // Leaves upward and downward drags to the page.
        onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
        renderItem={({ item: url, index }) => (
          <Pressable
            role="button"
            aria-label={`Enlarge photo ${index + 1} of ${urls.length}`}
            disabled={swiping}
            onPress={() => setEnlarged(index)}
            className="flex-1"
          >
            <Picture url={url} className="flex-1" />
          </Pressable>
        )}
      />
      {urls.length > 1 && (
        <Badge
          tone="neutral"
          label={`${shown + 1} of ${urls.length}`}
          className="absolute bottom-3 right-4"
        />
      )}
      <PhotoViewer urls={urls} openAt={enlarged} onClose={() => setEnlarged(null)} />
    </View>
  );
}
