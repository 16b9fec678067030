import type { Message } from "@outlend/shared/contracts/messages";
import { chatCaution } from "@outlend/shared/rules/chatCautions";
import { contactWarning, findContactDetails } from "@outlend/shared/rules/contactDetails";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Notice } from "@/components/bases/Notice";
import { Text } from "@/components/bases/Text";
import { useMarket } from "@/hooks/app/useMarket";
import { ChatPhoto } from "./ChatPhoto";
import { OwnText, TheirText } from "./TextBubble";
import type { SentRow } from "./threadRows";

const Warning = memo(function Warning({
  body,
  flagged,
}: Pick<Message, "body" | "flagged">): ReactNode {
  const { phoneRegion } = useMarket();
  const warning = flagged
    ? contactWarning(findContactDetails(body, phoneRegion))
    : chatCaution(body);
  return warning ? <Notice tone="warning" message={warning} className="w-[82%]" /> : null;
});

interface Props {
  row: SentRow;
  otherName: string;
  onReport(messageId: string): void;
}

export function SentMessage({ row, otherName, onReport }: Props): ReactNode {
  const { message, mine, dayLabel, footnote } = row;
  const { id, body, photoUrl, flagged, hidden } = message;
  const report = (): void => onReport(id);
  const text = mine ? (
    <OwnText body={body} />
  ) : (
    <TheirText body={body} senderName={otherName} onReport={report} />
  );

  return (
    <View className={mine ? "items-end gap-1 pt-2" : "items-start gap-1 pt-2"}>
      {dayLabel ? (
        <Text variant="caption" role="heading" className="self-center py-2">
          {dayLabel}
        </Text>
      ) : null}
      {photoUrl ? <ChatPhoto url={photoUrl} mine={mine} onReport={report} /> : null}
      {body ? text : null}
      {hidden && (
        <View className="rounded-sheet border border-line px-3.5 py-2">
          <Text variant="detail">Removed by a moderator</Text>
        </View>
      )}
      {!hidden && <Warning body={body} flagged={flagged} />}
      {footnote ? (
        <Text variant="caption" className="px-1 text-xs">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
