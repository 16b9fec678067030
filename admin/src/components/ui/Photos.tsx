import type { Photo } from "@outlend/shared/contracts/photos";
import type { ReactNode } from "react";

/** Thumbnails, each of which opens at full size in a new tab. */
export function Photos({ photos, of }: { photos: Photo[]; of: string }): ReactNode {
  if (photos.length === 0) return null;
  return (
    <div className="flex flex-wrap gap-2">
      {photos.map((photo, index) => (
        <a
          key={photo.id}
          href={photo.url}
          target="_blank"
          rel="noreferrer"
          className="cursor-zoom-in"
        >
          <img
            src={photo.gridUrl}
            alt={`${of}, photo ${index + 1}`}
            className="h-32 w-24 rounded-control border bg-page object-cover"
          />
        </a>
      ))}
    </div>
  );
}
