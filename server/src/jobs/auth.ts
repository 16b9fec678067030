import { revokeAppleToken, revokeAppleTokenJob } from "../models/auth/appleRevocation";
import { clearExpired } from "../models/auth/clearExpired";
import { sendResetCode, sendResetCodeJob } from "../models/auth/requestReset";
import { queuedTask, scheduledTask } from "./task";

export const authTasks = [
  queuedTask(sendResetCodeJob, sendResetCode),
  queuedTask(revokeAppleTokenJob, revokeAppleToken),
  scheduledTask("clear_expired_sign_ins", "20 * * * *", clearExpired),
];
