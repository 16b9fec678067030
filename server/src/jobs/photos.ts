import { erasePhotoFiles, erasePhotoFilesJob } from "../models/photos/erasePhotos";
import { queuedTask } from "./task";

export const photoTasks = [queuedTask(erasePhotoFilesJob, erasePhotoFiles)];
