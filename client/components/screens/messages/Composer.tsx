import { MAX_MESSAGE_LENGTH, type Conversation } from "@outlend/shared/contracts/messages";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/bases/IconButton";
import { InputBox } from "@/components/bases/InputBox";
import { Picture } from "@/components/bases/Picture";
import { Sheet } from "@/components/bases/Sheet";
import { Text } from "@/components/bases/Text";
import { PhotoSourceButtons } from "@/components/selectors/PhotoSourceButtons";
import { useOnline } from "@/hooks/app/useOnline";
import { useSocketConnected } from "@/hooks/app/useSocket";
import { useSendMessage } from "@/hooks/messages/useSendMessage";
import { useOfferNotifications } from "@/hooks/notifications/useOfferNotifications";
import { changeDraft, EMPTY_DRAFT, useUnsentStore } from "@/stores/unsentMessages";
import { ComposerHint } from "./ComposerHint";
import { MeetingChips } from "./MeetingChips";

const ONE_LINE = 42;
const FIVE_LINES = 122;

export function Composer({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, item, firstMessagesLeft } = conversation;
  const draft = useUnsentStore((state) => state.drafts[id] ?? EMPTY_DRAFT);
  const { send, uploading } = useSendMessage(id);
  const offerNotifications = useOfferNotifications();
  const [choosingPhoto, setChoosingPhoto] = useState(false);
  const checkedText = useDeferredValue(draft.text);
  const oneLine = ONE_LINE * Math.max(1, useWindowDimensions().fontScale);
  const online = useOnline();
  const connected = useSocketConnected() && online;

  const { length } = draft.text.trim();
  const empty = length === 0 && !draft.photo;
  const canSend = connected && firstMessagesLeft !== 0 && !empty && length <= MAX_MESSAGE_LENGTH;

  return (
    <View className="gap-2 px-4 pb-3 pt-2">
      <ComposerHint conversation={conversation} text={checkedText} connected={connected} />
      {empty && firstMessagesLeft !== 0 && (
        <MeetingChips campus={item.campus} onPick={(text) => changeDraft(id, { text })} />
      )}
      {draft.photo ? (
        <View className="flex-row items-center gap-3">
          <Picture url={draft.photo} alt="Photo to send" className="h-16 w-12 rounded-control" />
          <Text variant="detail" className="flex-1">
            {uploading ? "Sending photo…" : "Check it shows no faces, uniforms or house fronts."}
          </Text>
          <IconButton
            icon="close"
            label="Remove photo"
            disabled={uploading}
            onPress={() => changeDraft(id, { photo: null })}
          />
        </View>
      ) : null}

      <View className="flex-row items-end gap-2">
        <IconButton
          icon="image-outline"
          label="Add a photo"
          className="-ml-2.5"
          disabled={firstMessagesLeft !== null || uploading}
          onPress={() => setChoosingPhoto(true)}
        />
        <InputBox
          multiline
          aria-label="Message"
          placeholder="Message"
          value={draft.text}
          readOnly={uploading}
          onChangeText={(text) => changeDraft(id, { text })}
          className="flex-1 !rounded-[22px] px-4"
          // An emptied input can keep the height of what it held.
          style={{ minHeight: oneLine, maxHeight: draft.text ? FIVE_LINES : oneLine }}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          colour="on-fill"
          className="bg-brand"
          disabled={!canSend || uploading}
          onPress={() => {
            send(draft);
            offerNotifications("message");
          }}
        />
      </View>

      <Sheet open={choosingPhoto} title="Add a photo" onClose={() => setChoosingPhoto(false)}>
        <PhotoSourceButtons
          limit={1}
          reason="Outlend uses the camera to take a photo for this chat."
          onPicked={([photo]) => {
            if (photo) changeDraft(id, { photo });
            setChoosingPhoto(false);
          }}
        />
      </Sheet>
    </View>
  );
}
