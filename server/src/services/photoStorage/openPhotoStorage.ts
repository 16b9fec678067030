import { readSettings } from "../../settings";
import { createFolderStorage } from "./folderStorage";
import type { PhotoStorage } from "./photoStorage";
import { openS3Storage, s3SettingsSchema } from "./s3Storage";

/** Any S3 setting chooses S3, so that a half-made set-up fails and doesn't quietly use the folder. */
export async function openPhotoStorage(
  folder: string,
  environment: Record<string, string | undefined>,
): Promise<PhotoStorage> {
  const wantsS3 = Object.keys(s3SettingsSchema.shape).some((name) => environment[name]);
  return wantsS3
    ? openS3Storage(readSettings(s3SettingsSchema, environment))
    : createFolderStorage(folder);
}
