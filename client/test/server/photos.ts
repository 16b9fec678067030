import { randomUUID } from "node:crypto";

export const aPhoto = (id = randomUUID()) => ({
  id,
  url: `/photos/${id}/full.jpg`,
  gridUrl: `/photos/${id}/grid.webp`,
});
