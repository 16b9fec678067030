import { erasePhotoFiles, erasePhotoFilesJob } from "../models/photos/erasePhotos";
import { eraseUnusedUploads } from "../models/photos/eraseUnusedUploads";
import { queuedTask, scheduledTask } from "./task";

export const photoTasks = [
  queuedTask(erasePhotoFilesJob, erasePhotoFiles),
  scheduledTask("erase_unused_uploads", "40 17 * * *", eraseUnusedUploads),
];
