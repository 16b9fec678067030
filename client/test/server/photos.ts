import { randomUUID } from "node:crypto";

export const aPhoto = (id = randomUUID()) => ({
  id,
  url: `/photos/${id}/full.webp`,
  gridUrl: `/photos/${id}/grid.webp`,
});
