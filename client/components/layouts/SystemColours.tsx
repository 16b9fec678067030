import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ReactNode } from "react";
import { useColours } from "@/hooks/app/useColours";

/** Colours what the app doesn't draw itself: the status bar, and the ground behind the screens. */
export function SystemColours({ children }: { children: ReactNode }): ReactNode {
  const { page } = useColours();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  useEffect(() => {
    setBackgroundColorAsync(page);
  }, [page]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
