import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { twMerge } from "tailwind-merge";
import { useColours } from "@/hooks/app/useColours";

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered input inside every text and search field. `className` styles the box. */
export function InputBox({
  invalid,
  leading,
  trailing,
  className,
  ...props
}: InputBoxProps): ReactNode {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={twMerge(
        "flex-row items-center gap-2 rounded-control border border-line bg-surface pl-3",
        !trailing && "pr-3",
        focused && "border-brand",
        invalid && "border-danger",
        className,
      )}
    >
      {leading}
      <TextInput
        placeholderTextColor={colours.muted}
        cursorColor={colours.brand}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? "top" : "center"}
        // Next hands the keyboard to another field, so it mustn't close in between.
        submitBehavior={props.returnKeyType === "next" ? "submit" : undefined}
        className={twMerge(
          "min-h-[46px] min-w-0 flex-1 px-0 py-2.5 font-normal text-[16px] text-ink",
          props.multiline && "min-h-24",
        )}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
