import { newSecret } from "../models/auth/secrets";
import { resetModerator } from "../models/moderation/staff/moderators";
import { printPassword, runModeratorCommand } from "./moderatorCommand";

runModeratorCommand("reset", async (context, email) => {
  const password = newSecret();
  await resetModerator(context, email, password);
  printPassword(email, password);
});
