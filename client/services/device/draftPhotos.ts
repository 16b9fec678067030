import { Directory, File, Paths } from "expo-file-system";
import type { DraftPhotos } from "../draftPhotos";

const folder = new Directory(Paths.document, "draft-photos");

export const deviceDraftPhotos: DraftPhotos = {
  async keep(photo) {
    const file = new File(photo);
    folder.create({ idempotent: true });
    await file.copy(new File(folder, file.name));
    return file.name;
  },
  addressOf: (name) => new File(folder, name).uri,
  discard(name) {
    const file = new File(folder, name);
    if (file.exists) file.delete();
  },
};
