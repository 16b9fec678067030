import { purgeOldMessages } from "../models/messages/purgeOldMessages";
import { scheduledTask } from "./task";

export const messageTasks = [scheduledTask("purge_old_messages", "20 17 * * *", purgeOldMessages)];
