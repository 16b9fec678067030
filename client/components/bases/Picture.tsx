import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { twMerge } from "tailwind-merge";
import { useServices } from "@/services/services";

interface Props extends Pick<ImageProps, "alt" | "blurRadius" | "contentFit"> {
  /** A link from the API, or a photo on the phone. */
  url: string;
  /** Sizes and rounds the frame, which is the placeholder until the photo loads. */
  className?: string;
}

export function Picture({ url, className, alt = "", ...props }: Props): ReactNode {
  const { apiUrl } = useServices();
  // A private link's pass changes each time, so the cache goes by the path alone.
  // A public one keeps the usual key, which is the one that prefetching fills.
  const cacheKey = url.includes("?") ? url.split("?")[0] : undefined;
  const source = url.startsWith("/") ? { uri: apiUrl + url, cacheKey } : { uri: url };
  return (
    <View className={twMerge("overflow-hidden bg-line", className)}>
      <Image
        source={source}
        recyclingKey={source.cacheKey ?? url}
        cachePolicy="memory-disk"
        accessible={alt !== ""}
        accessibilityLabel={alt}
        style={StyleSheet.absoluteFill}
        {...props}
      />
    </View>
  );
}
