import type { ReactNode } from "react";
import { Share } from "react-native";
import { Button } from "@/components/bases/Button";
import { showFailure } from "@/stores/snackbar";

export interface Meeting {
  personName: string;
  itemTitle: string;
  place: string;
  /** In words, such as "Fri 11 June". */
  when: string;
}

async function share({ personName, itemTitle, place, when }: Meeting): Promise<void> {
  const message = [
    `I'm meeting someone from Outlend about an outfit (${itemTitle}).`,
    `Who: ${personName}`,
    `Where: ${place}`,
    `When: ${when}`,
    "I'll message you when I'm done. Please check on me if you don't hear.",
  ].join("\n");
  try {
    await Share.share({ message });
  } catch {
    showFailure({
      message: "Sharing didn't open. Send them a screenshot of this booking instead.",
    });
  }
}

export function ShareMeetingButton({ meeting }: { meeting: Meeting }): ReactNode {
  return (
    <Button
      label="Share meeting details"
      variant="secondary"
      icon="share-outline"
      onPress={() => share(meeting)}
    />
  );
}
