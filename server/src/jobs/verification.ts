import { eraseOldIdentityPhotos } from "../models/verification/eraseOldIdentityPhotos";
import { scheduledTask } from "./task";

export const verificationTasks = [
  scheduledTask("erase_old_identity_photos", "25 * * * *", eraseOldIdentityPhotos),
];
