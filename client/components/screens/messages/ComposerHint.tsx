import { MAX_MESSAGE_LENGTH, type Conversation } from "@outlend/shared/contracts/messages";
import { chatCaution } from "@outlend/shared/rules/chatCautions";
import { contactWarning, findContactDetails } from "@outlend/shared/rules/contactDetails";
import { memo, type ReactNode } from "react";
import { Notice } from "@/components/bases/Notice";
import { Text } from "@/components/bases/Text";
import { formatCount } from "@/format/counts";
import { useMarket } from "@/hooks/app/useMarket";
import { useReadAloud } from "@/hooks/app/useReadAloud";

interface Props {
  conversation: Conversation;
  text: string;
  connected: boolean;
}

function statusLine({ conversation, connected }: Props): string | null {
  const { firstMessagesLeft, other } = conversation;
  if (!connected) return "Connecting… You can keep typing.";
  if (firstMessagesLeft === null) return null;
  if (firstMessagesLeft === 0) return `You can send more once ${other.name} replies.`;
  return `${formatCount(firstMessagesLeft, "message")} left, and no photos, until ${other.name} replies.`;
}

function SpokenWarning({ message }: { message: string }): ReactNode {
  useReadAloud(message);
  return <Notice tone="warning" message={message} />;
}

/** What the writer should know before they send. */
export const ComposerHint = memo(function ComposerHint(props: Props): ReactNode {
  const { phoneRegion } = useMarket();
  const excess = props.text.trim().length - MAX_MESSAGE_LENGTH;
  if (excess > 0) {
    return (
      <Notice tone="danger" message={`That's ${formatCount(excess, "character")} too long.`} />
    );
  }

  const kinds = findContactDetails(props.text, phoneRegion);
  const warning = kinds.length > 0 ? contactWarning(kinds) : chatCaution(props.text);
  const status = statusLine(props);
  return (
    <>
      {warning ? <SpokenWarning message={warning} /> : null}
      {status ? (
        <Text variant="caption" aria-live="polite" className="text-center">
          {status}
        </Text>
      ) : null}
    </>
  );
});
