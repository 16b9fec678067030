import { useEffect, useRef, type RefObject } from "react";

function isPlainPress(event: KeyboardEvent): boolean {
  const typing = (event.target as Element).matches("input, textarea, select");
  return !(typing || event.repeat || event.ctrlKey || event.metaKey || event.altKey);
}

/** Gives a ref for a button that this key presses, whenever a click could. */
export function useShortcut(key: string | undefined): RefObject<HTMLButtonElement | null> {
  const button = useRef<HTMLButtonElement>(null);

  useEffect(() => {
    if (!key) return;
    function onKeyDown(event: KeyboardEvent): void {
      if (!isPlainPress(event) || event.key.toUpperCase() !== key) return;
      const inFront = document.querySelector("dialog[open]") ?? document;
      if (!inFront.contains(button.current)) return;
      event.preventDefault();
      button.current?.click();
    }
    document.addEventListener("keydown", onKeyDown);
    return () => document.removeEventListener("keydown", onKeyDown);
  }, [key]);

  return button;
}
