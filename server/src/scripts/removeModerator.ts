import { removeModerator } from "../models/moderation/staff/moderators";
import { runModeratorCommand } from "./moderatorCommand";

runModeratorCommand("remove", async (context, email) => {
  await removeModerator(context, email);
  console.log(`${email} is signed out everywhere, and is no longer a moderator.`);
});
