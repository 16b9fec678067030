import type { ComponentProps, ReactNode } from "react";
import { BackHeader } from "@/components/header/BackHeader";
import { NotLoaded } from "./NotLoaded";
import { ScrollScreen } from "./ScrollScreen";

interface Props extends ComponentProps<typeof NotLoaded> {
  title: string;
}

/** Stands in for a whole screen until its query has data. */
export function NotLoadedScreen({ title, ...props }: Props): ReactNode {
  return (
    <ScrollScreen header={<BackHeader title={title} />}>
      <NotLoaded {...props} />
    </ScrollScreen>
  );
}
