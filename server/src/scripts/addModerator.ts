import { newSecret } from "../models/auth/secrets";
import { addModerator } from "../models/moderation/staff/moderators";
import { printPassword, runModeratorCommand } from "./moderatorCommand";

runModeratorCommand("add", async (context, email) => {
  const password = newSecret();
  await addModerator(context, email, password);
  printPassword(email, password);
});
