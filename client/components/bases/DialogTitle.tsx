import { useEffect, useRef, type ComponentProps, type ReactNode } from "react";
import type { Text as NativeText } from "react-native";
import { useServices } from "@/services/services";
import { Text } from "./Text";

/** A screen reader can't move to what is still sliding onto the screen. */
const ENTRANCE_MS = 400;

/** The title of a sheet or a dialog, which a screen reader jumps to. */
export function DialogTitle(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const { screenReader } = useServices();
  const title = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (title.current) screenReader.moveTo(title.current);
    }, ENTRANCE_MS);
    return () => clearTimeout(timer);
  }, [screenReader, props.children]);

  return <Text ref={title} {...props} />;
}
