import { Blob } from "node:buffer";
import { randomUUID } from "node:crypto";
import { fakePermission } from "./permission";

const ONE_PIXEL_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==",
  "base64",
);

const aPhotoOnThePhone = () => `file:///photos/${randomUUID()}.jpg`;

export function fakeCamera({ permission = "granted", answer = "granted" } = {}) {
  return {
    ...fakePermission(permission, answer),
    takePhoto: jest.fn(async () => aPhotoOnThePhone()),
    pickFromLibrary: jest.fn(async () => [aPhotoOnThePhone()]),
    recoverPhotos: jest.fn(async () => []),
    erase: jest.fn(),
    toFormPart: async () => new Blob([ONE_PIXEL_PNG], { type: "image/png" }),
  };
}
