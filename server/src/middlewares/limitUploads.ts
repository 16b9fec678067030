import type { Response } from "express";
import { finished } from "node:stream";
import { Refusal } from "../refusal";

export const MAX_UPLOADS_AT_ONCE = 8;

const underWay = new Map<string, number>();

function count(userId: string, change: number): number {
  const total = (underWay.get(userId) ?? 0) + change;
  if (total > 0) underWay.set(userId, total);
  else underWay.delete(userId);
  return total;
}

/** An upload is held in this process's memory until it is answered, so an account gets only a few. */
export function limitUploads(response: Response): void {
  const { userId } = response.locals;
  finished(response, () => count(userId, -1));
  if (count(userId, 1) > MAX_UPLOADS_AT_ONCE) {
    throw new Refusal("too_many_requests", "Wait for your other photos to finish uploading.");
  }
}
