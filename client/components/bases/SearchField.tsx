import type { ReactNode } from "react";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { InputBox, type InputBoxProps } from "./InputBox";

interface Props extends InputBoxProps {
  /** What a screen reader says. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...props }: Props): ReactNode {
  const clear = (
    <IconButton
      icon="close-circle"
      colour="muted"
      label="Clear search"
      onPress={() => props.onChangeText("")}
    />
  );
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" colour="muted" />}
      trailing={props.value !== "" && clear}
      {...props}
    />
  );
}
