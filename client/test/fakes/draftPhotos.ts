import path from "node:path";

export function fakeDraftPhotos() {
  const kept = new Set();
  return {
    kept,
    async keep(photo) {
      kept.add(path.basename(photo));
      return path.basename(photo);
    },
    addressOf: (name) => `file:///drafts/${name}`,
    discard: (name) => void kept.delete(name),
  };
}
