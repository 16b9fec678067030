import type { ReactNode } from "react";
import { View } from "react-native";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { SheetHost } from "@/components/bases/SheetHost";
import { Wordmark } from "@/components/header/Wordmark";
import { AccountContext, useAccountQuery } from "@/hooks/auth/useAccount";
import { LiveUpdates } from "./LiveUpdates";

/** Holds the signed-in screens back until the account is known, from the cache or the server. */
export function SignedInFrame({ children }: { children: ReactNode }): ReactNode {
  const account = useAccountQuery();
  if (!account.data) {
    return (
      <View className="flex-1 justify-center bg-page p-4">
        <NotLoaded query={account} skeleton={<Wordmark className="text-center text-4xl" />} />
      </View>
    );
  }
  return (
    <AccountContext value={account.data}>
      <LiveUpdates>
        {/* Sheets are drawn at their host, so they need one inside the account's context. */}
        <SheetHost>{children}</SheetHost>
      </LiveUpdates>
    </AccountContext>
  );
}
