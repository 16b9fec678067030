import type { ReactNode, Ref } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { twMerge } from "tailwind-merge";

const VARIANTS = {
  title: "font-semibold text-2xl text-ink",
  heading: "font-semibold text-lg leading-6 text-ink",
  subheading: "font-semibold text-base leading-[22px] text-ink",
  body: "font-normal text-base leading-[22px] text-ink",
  label: "font-medium text-sm text-ink",
  detail: "font-normal text-sm text-muted",
  caption: "font-normal text-[13px] leading-[18px] text-muted",
  /** Inside another Text, whose size and colour it keeps. */
  inline: "",
};
const HEADERS = ["title", "heading", "subheading"];

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof VARIANTS;
}

export function Text({ variant = "body", className, ...props }: Props): ReactNode {
  return (
    <NativeText
      role={HEADERS.includes(variant) ? "heading" : undefined}
      // React Native reads `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={props["aria-live"] === "polite" ? "polite" : undefined}
      maxFontSizeMultiplier={2}
      className={twMerge(VARIANTS[variant], className)}
      {...props}
    />
  );
}
