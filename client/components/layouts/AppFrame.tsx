import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Coverable } from "@/components/bases/Coverable";
import { SheetHost } from "@/components/bases/SheetHost";
import { Themed } from "@/components/bases/Themed";
import { ConfirmDialog } from "@/components/modals/ConfirmDialog";
import { Snackbar } from "@/components/modals/Snackbar";
import { useStoredTokens } from "@/hooks/auth/useStoredTokens";
import { useConfirmationStore } from "@/stores/confirmation";
import { ServerData } from "./ServerData";
import { SystemColours } from "./SystemColours";
import { useAppFonts } from "./useAppFonts";

SplashScreen.preventAutoHideAsync();

/** What every screen stands on. The splash stays until the fonts and the sign-in are ready. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const fontsReady = useAppFonts();
  const signInRestored = useStoredTokens();
  const ready = fontsReady && signInRestored;
  const asking = useConfirmationStore((state) => state.asked !== null);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      {/* Preloading can flash the keyboard on an iPhone just as the splash goes. */}
      <KeyboardProvider preload={false}>
        <SystemColours>
          <Themed>
            <ServerData>
              <Coverable covered={asking}>
                <SheetHost>{children}</SheetHost>
              </Coverable>
              <ConfirmDialog />
              <Snackbar />
            </ServerData>
          </Themed>
        </SystemColours>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
