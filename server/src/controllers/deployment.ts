import type { deploymentEndpoints } from "@outlend/shared/contracts/deployment";
import { sql } from "kysely";
import type { Controllers } from "./controller";

export const deploymentControllers: Controllers<typeof deploymentEndpoints, null> = {
  async health({ db }) {
    await sql`select 1`.execute(db);
    return { status: "ok" };
  },
  market: async ({ settings }) => ({
    currency: settings.CURRENCY,
    phoneRegion: settings.PHONE_REGION,
    minimumAge: settings.MINIMUM_AGE,
    supportEmail: settings.SUPPORT_EMAIL,
  }),
};
