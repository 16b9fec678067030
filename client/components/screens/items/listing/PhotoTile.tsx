import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Badge } from "@/components/bases/Badge";
import type { DraftUploads } from "@/hooks/drafts/useDraftUploads";
import type { DraftPhoto } from "@/stores/listingDrafts";
import { DraftPicture } from "./DraftPicture";

interface Props {
  photo: DraftPhoto;
  position: number;
  selected: boolean;
  uploads: DraftUploads;
  onPress(): void;
}

function UploadState({ photo, uploads }: Pick<Props, "photo" | "uploads">): ReactNode {
  if (photo.uploadId) return null;
  if (uploads.current?.source !== photo.source) return <Badge tone="neutral" label="Waiting" />;
  if (uploads.error) return <Badge tone="danger" label="Not sent" />;

  const percent = Math.round(uploads.current.fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label="Uploading"
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-surface"
    >
      <View className="h-full min-w-2 rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}

export function PhotoTile({ photo, position, selected, uploads, onPress }: Props): ReactNode {
  const name = position === 0 ? "Cover photo" : `Photo ${position + 1}`;
  return (
    <Pressable
      role="button"
      aria-label={photo.uploadId ? name : `${name}, not uploaded yet`}
      aria-selected={selected}
      onPress={onPress}
      className={`w-1/3 rounded-2xl border-2 p-0.5 active:opacity-70 ${selected ? "border-brand" : "border-page"}`}
    >
      <DraftPicture photo={photo} className="aspect-[3/4] rounded-card" />
      {position === 0 && <Badge tone="brand" label="Cover" className="absolute left-2 top-2" />}
      <View className="absolute inset-x-2 bottom-2 items-start">
        <UploadState photo={photo} uploads={uploads} />
      </View>
    </Pressable>
  );
}
