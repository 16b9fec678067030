export interface PhotoStorage {
  write(name: string, bytes: Buffer): Promise<void>;
  read(name: string): Promise<Buffer>;
  /** Does nothing when the file is already gone. */
  erase(name: string): Promise<void>;
}
