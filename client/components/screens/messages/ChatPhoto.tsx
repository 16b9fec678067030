import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Badge } from "@/components/bases/Badge";
import { IconButton } from "@/components/bases/IconButton";
import { PhotoViewer } from "@/components/bases/PhotoViewer";
import { Picture } from "@/components/bases/Picture";

/** iOS blurs the full-size photo before it shrinks it, so a small radius would hide little. */
const BLUR_RADIUS = 160;

interface Props {
  url: string;
  mine: boolean;
  onReport?(): void;
}

/** The other person's photo is blurred until tapped, and can be reported without being seen. */
export function ChatPhoto({ url, mine, onReport }: Props): ReactNode {
  const [blurred, setBlurred] = useState(!mine);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <View className="flex-row items-center gap-1">
      <Pressable
        role="button"
        aria-label={blurred ? "Show blurred photo" : "Open photo"}
        className="overflow-hidden rounded-sheet active:opacity-70"
        onPress={() => (blurred ? setBlurred(false) : setEnlarged(true))}
      >
        <Picture
          url={url}
          alt={blurred ? "Blurred photo" : "Photo"}
          blurRadius={blurred ? BLUR_RADIUS : 0}
          className="h-60 w-[180px]"
        />
        {blurred && (
          <View className="absolute inset-0 items-center justify-center bg-black/40">
            <Badge tone="neutral" icon="eye-outline" label="Tap to show" />
          </View>
        )}
      </Pressable>
      {!mine && onReport && (
        <IconButton icon="flag-outline" label="Report photo" colour="muted" onPress={onReport} />
      )}
      <PhotoViewer urls={[url]} openAt={enlarged ? 0 : null} onClose={() => setEnlarged(false)} />
    </View>
  );
}
