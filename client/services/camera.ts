import type { Permission } from "./permission";

/** Photos are the addresses of JPEGs on the phone, already shrunk for upload. */
export interface Camera {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Null when the user backs out. */
  takePhoto(facing: "front" | "back"): Promise<string | null>;
  /** The system's picker needs no permission. */
  pickFromLibrary(limit: number): Promise<string[]>;
  /** What was taken or chosen just before Android ended the app to free memory. */
  recoverPhotos(): Promise<string[]>;
  toFormPart(photo: string): Promise<Blob>;
  /** Erases the app's copy of a photo. One in the user's library stays there. */
  erase(photo: string): void;
}
