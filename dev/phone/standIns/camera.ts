import { FULL_PHOTO_PIXELS } from "@outlend/shared/contracts/photos";
import type { Camera } from "@/services/camera";

async function shrinkToJpeg(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, FULL_PHOTO_PIXELS / Math.max(image.width, image.height));
  const canvas = document.createElement("canvas");
  canvas.width = image.width * scale;
  canvas.height = image.height * scale;
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", 0.8);
}

function chooseFiles(limit: number): Promise<string[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept: "image/*", multiple: limit > 1 });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () => {
      resolve(Promise.all([...(input.files ?? [])].slice(0, limit).map(shrinkToJpeg)));
    };
    input.click();
  });
}

/** The file chooser stands in for both the camera and the photo library. */
export const browserCamera: Camera = {
  permission: async () => "granted",
  askPermission: async () => "granted",
  takePhoto: async () => (await chooseFiles(1))[0] ?? null,
  pickFromLibrary: chooseFiles,
  recoverPhotos: async () => [],
  toFormPart: async (photo) => (await fetch(photo)).blob(),
  // Here a photo is a data address, and leaves no file.
  erase: () => {},
};
