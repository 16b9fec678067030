import { photoEndpoints } from "@outlend/shared/contracts/photos";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useApi } from "@/hooks/app/useApi";
import { useSocket } from "@/hooks/app/useSocket";
import { showFailure } from "@/stores/snackbar";
import { addToOutbox, changeDraft, EMPTY_DRAFT, type MessageDraft } from "@/stores/unsentMessages";

interface Sender {
  send(draft: MessageDraft): void;
  uploading: boolean;
}

/** Moves a draft to the outbox and sends it. If its photo won't upload, the draft stays as it is. */
export function useSendMessage(conversationId: string): Sender {
  const api = useApi();
  const socket = useSocket();

  function post(text: string, photoUrl: string | null): void {
    const message = { clientId: randomUUID(), conversationId, body: text.trim(), photoUrl };
    addToOutbox(message);
    changeDraft(conversationId, EMPTY_DRAFT);
    socket.send({ type: "message:send", data: message });
  }

  const withPhoto = useMutation({
    mutationFn: ({ photo }: { text: string; photo: string }) =>
      api.call(photoEndpoints.upload, { files: { photo } }),
    onSuccess: ({ url }, { text }) => post(text, url),
    onError: showFailure,
  });

  return {
    send: ({ text, photo }) => (photo ? withPhoto.mutate({ text, photo }) : post(text, null)),
    uploading: withPhoto.isPending,
  };
}
