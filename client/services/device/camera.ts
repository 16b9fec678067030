import { FULL_PHOTO_PIXELS } from "@outlend/shared/contracts/photos";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { Camera } from "../camera";
import { toPermission } from "./toPermission";

function erase(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function shrinkToJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > FULL_PHOTO_PIXELS) {
    image.resize(width > height ? { width: FULL_PHOTO_PIXELS } : { height: FULL_PHOTO_PIXELS });
  }
  const rendered = await image.renderAsync();
  const saved = await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  image.release();
  rendered.release();
  erase(uri);
  return saved.uri;
}

/** One at a time: a decoded photo takes 50 MB or more, and eight at once can end the app. */
async function shrinkEach(assets: ImagePicker.ImagePickerAsset[]): Promise<string[]> {
  const photos = [];
  for (const asset of assets) photos.push(await shrinkToJpeg(asset));
  return photos;
}

export const deviceCamera: Camera = {
  permission: () => ImagePicker.getCameraPermissionsAsync().then(toPermission),
  askPermission: () => ImagePicker.requestCameraPermissionsAsync().then(toPermission),
  async takePhoto(facing) {
    const { assets } = await ImagePicker.launchCameraAsync({
      cameraType: ImagePicker.CameraType[facing],
    });
    return assets?.[0] ? shrinkToJpeg(assets[0]) : null;
  },
  async pickFromLibrary(limit) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    return shrinkEach((assets ?? []).slice(0, limit));
  },
  async recoverPhotos() {
    const pending = await ImagePicker.getPendingResultAsync();
    const assets = pending && "assets" in pending ? pending.assets : null;
    return shrinkEach(assets ?? []);
  },
  // React Native's FormData takes a description of a file where the standard takes a Blob.
  toFormPart: async (uri) => ({ uri, name: "photo.jpg", type: "image/jpeg" }) as unknown as Blob,
  erase,
};
