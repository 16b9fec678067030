import { clearExpired } from "../models/auth/clearExpired";
import { sendResetCode, sendResetCodeJob } from "../models/auth/requestReset";
import { queuedTask, scheduledTask } from "./task";

export const authTasks = [
  queuedTask(sendResetCodeJob, sendResetCode),
  scheduledTask("clear_expired_sign_ins", "20 * * * *", clearExpired),
];
