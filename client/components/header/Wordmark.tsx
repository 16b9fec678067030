import type { ReactNode } from "react";
import { twMerge } from "tailwind-merge";
import { Text } from "@/components/bases/Text";

export function Wordmark({ className }: { className?: string }): ReactNode {
  return (
    <Text
      variant="title"
      aria-label="Outlend"
      allowFontScaling={false}
      className={twMerge("font-bold tracking-tight text-brand", className)}
    >
      outlend
    </Text>
  );
}
