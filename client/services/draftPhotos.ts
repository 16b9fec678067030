/** The camera leaves photos in a cache that the phone may empty, so a draft keeps its own copies. */
export interface DraftPhotos {
  /** Gives the copy's name. Save that, since iOS moves the app's folders when it updates. */
  keep(photo: string): Promise<string>;
  addressOf(name: string): string;
  discard(name: string): void;
}
