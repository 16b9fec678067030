import type { DraftPhotos } from "@/services/draftPhotos";

/** The browser's photos are data URLs, so each is its own copy. */
export const browserDraftPhotos: DraftPhotos = {
  async keep(photo) {
    const name = `outlend.photo.${crypto.randomUUID()}`;
    localStorage.setItem(name, photo);
    return name;
  },
  addressOf: (name) => localStorage.getItem(name) ?? "",
  discard: (name) => localStorage.removeItem(name),
};
