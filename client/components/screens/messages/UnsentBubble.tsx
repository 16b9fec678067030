import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Text } from "@/components/bases/Text";
import { useSocket, useSocketConnected } from "@/hooks/app/useSocket";
import { askToConfirm } from "@/stores/confirmation";
import { removeFromOutbox, setRefusal, type UnsentMessage } from "@/stores/unsentMessages";
import { ChatPhoto } from "./ChatPhoto";
import { OwnText } from "./TextBubble";

export function UnsentBubble({ message }: { message: UnsentMessage }): ReactNode {
  const { refusal, ...data } = message;
  const socket = useSocket();
  const connected = useSocketConnected();

  function tryAgain(): void {
    setRefusal(data.clientId, undefined);
    socket.send({ type: "message:send", data });
  }

  async function discard(): Promise<void> {
    const confirmed = await askToConfirm({
      title: "Discard this message?",
      message: "It hasn't been sent, and won't be kept.",
      action: "Discard message",
      destructive: true,
    });
    if (confirmed) removeFromOutbox(data.clientId);
  }

  return (
    <View className="items-end gap-1 pt-2">
      {data.photoUrl ? <ChatPhoto url={data.photoUrl} mine /> : null}
      {data.body ? <OwnText body={data.body} /> : null}
      {refusal ? (
        <>
          <Text variant="caption" role="alert" className="max-w-[82%] text-right text-danger">
            Not sent. {refusal}
          </Text>
          <View className="flex-row">
            <Button label="Discard" variant="destructiveLink" onPress={discard} />
            <Button label="Try again" variant="link" disabled={!connected} onPress={tryAgain} />
          </View>
        </>
      ) : (
        <Text variant="caption" className="px-1 text-xs">
          {connected ? "Sending…" : "Will send when you're back online"}
        </Text>
      )}
    </View>
  );
}
