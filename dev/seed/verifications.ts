import type { Context } from "@outlend/server/src/context";
import { getAccount } from "@outlend/server/src/models/accounts/getAccount";
import type { Match } from "@outlend/server/src/models/verification/matchPhotos";
import { recordAttempt } from "@outlend/server/src/models/verification/recordAttempt";
import { encodePicture } from "./pictures/encodePicture";
import { drawIdCard, drawSelfie, type Looks } from "./pictures/identity";
import type { Seeded } from "./Seeded";
import type { Student } from "./students";

interface Case extends Match {
  login: string;
  looks: Looks;
  /** How the person on the card differs. */
  onCard?: Partial<Looks>;
}

const CASES: Case[] = [
  {
    login: "ella",
    matchScore: 0.78,
    looks: { skin: "#F2CBB0", hair: "#9A4A24", longHair: true },
    onCard: { longHair: false },
  },
  { login: "kofi", matchScore: 0.69, looks: { skin: "#8A5A3C", hair: "#1D1512", longHair: false } },
  { login: "lina", matchScore: null, looks: { skin: "#D9A77E", hair: "#2E1D17", longHair: true } },
  {
    login: "max",
    matchScore: 0.27,
    looks: { skin: "#F0C8A8", hair: "#D2A94F", longHair: false },
    onCard: { skin: "#B57B52", hair: "#1D1512", longHair: true },
  },
  {
    login: "tess",
    matchScore: 0.56,
    looks: { skin: "#EBC09C", hair: "#C2578F", longHair: true },
    onCard: { hair: "#4A3123" },
  },
];

export async function seedVerifications(
  context: Context,
  students: Seeded<Student>,
): Promise<void> {
  for (const { login, looks, onCard, ...match } of CASES) {
    const { id, displayName } = await getAccount(context, students.named(login).id);
    const selfie = await encodePicture(drawSelfie(looks));
    const idPhoto = await encodePicture(drawIdCard({ ...looks, ...onCard }, displayName));
    await recordAttempt(context, id, { selfie, idPhoto }, match);
  }
}
