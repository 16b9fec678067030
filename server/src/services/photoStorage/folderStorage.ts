import { mkdirSync } from "node:fs";
import { readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { PhotoStorage } from "./photoStorage";

export function createFolderStorage(folder: string): PhotoStorage {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return {
    write: (name, bytes) => writeFile(path.join(folder, name), bytes, { flush: true }),
    read: (name) => readFile(path.join(folder, name)),
    erase: (name) => rm(path.join(folder, name), { force: true }),
  };
}
