import type { ReactNode } from "react";
import { Sheet } from "@/components/bases/Sheet";
import { FriendForm, type FriendFormProps } from "./FriendForm";

export function FriendSheet({ open, ...form }: FriendFormProps & { open: boolean }): ReactNode {
  return (
    <Sheet open={open} onClose={form.onClose} title={form.friend ? "Edit friend" : "Add a friend"}>
      <FriendForm key={form.friend?.id} {...form} />
    </Sheet>
  );
}
