import * as Clipboard from "expo-clipboard";
import * as Linking from "expo-linking";
import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { Notice } from "@/components/bases/Notice";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { BackHeader } from "@/components/header/BackHeader";
import { useMarketQuery } from "@/hooks/app/useMarket";
import { showDone, showFailure } from "@/stores/snackbar";

function writeTo(address: string): void {
  Linking.openURL(`mailto:${address}`).catch(() =>
    showFailure({ message: "We couldn't open a mail app. Copy the address instead." }),
  );
}

async function copy(address: string): Promise<void> {
  await Clipboard.setStringAsync(address);
  showDone("Address copied.");
}

export function ContactScreen(): ReactNode {
  const market = useMarketQuery();
  const address = market.data?.supportEmail;
  return (
    <ScrollScreen header={<BackHeader title="Contact us" />}>
      {address ? (
        <NextStep
          icon="mail-outline"
          title={address}
          message="Questions, feedback or an appeal? Write from your account's email, so we can find you."
        >
          <Button label="Write an email" onPress={() => writeTo(address)} />
          <Button label="Copy address" variant="secondary" onPress={() => copy(address)} />
        </NextStep>
      ) : (
        <NotLoaded query={market} />
      )}
      <Notice
        tone="safety"
        title="In danger right now?"
        message="Don't wait for us. Call emergency services first."
      />
    </ScrollScreen>
  );
}
