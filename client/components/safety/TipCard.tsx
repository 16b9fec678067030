import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { twMerge } from "tailwind-merge";
import { Notice } from "@/components/bases/Notice";
import type { Tip } from "@/content/tips";
import { openGuide } from "./openGuide";

interface Props {
  tip: Tip;
  trailing?: ReactNode;
  disabled?: boolean;
  className?: string;
}

export function TipCard({ tip, trailing, disabled, className }: Props): ReactNode {
  return (
    <Pressable
      role="link"
      aria-label={`Safety tip: ${tip.title}. ${tip.message}`}
      accessibilityHint="Opens the safety guide"
      disabled={disabled}
      onPress={() => openGuide(tip.section)}
      className={twMerge("active:opacity-70", className)}
    >
      <Notice tone="safety" title={tip.title} message={tip.message} trailing={trailing} />
    </Pressable>
  );
}
