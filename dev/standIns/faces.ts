import type { FaceMatcher } from "@outlend/server/src/services/faces/faceMatcher";
import { createThreadedFaceMatcher } from "@outlend/server/src/services/faces/threadedFaceMatcher";
import { readSettings } from "@outlend/server/src/settings";
import { FakeFaceMatcher } from "@outlend/server/test/fakes/fakeFaceMatcher";
import type { Logger } from "pino";
import { z } from "zod";

const choiceSchema = z.object({
  FACE_MATCHER: z.enum(["fake", "real"]).default("fake"),
  FAKE_MATCH_SCORE: z.coerce.number().min(0).max(1).optional(),
});

export function chooseFaceMatcher(environment: NodeJS.ProcessEnv, logger: Logger): FaceMatcher {
  const { FACE_MATCHER, FAKE_MATCH_SCORE } = readSettings(choiceSchema, environment);
  return FACE_MATCHER === "real"
    ? createThreadedFaceMatcher(1, logger)
    : new FakeFaceMatcher(FAKE_MATCH_SCORE);
}
