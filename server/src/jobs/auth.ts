import { clearExpired } from "../models/auth/clearExpired";
import { scheduledTask } from "./task";

export const authTasks = [scheduledTask("clear_expired_sign_ins", "20 * * * *", clearExpired)];
