import path from "node:path";

// This file sits one folder below server/ both as source (src/) and once built (dist/).
const serverFolder = path.join(__dirname, "..");

export const MIGRATIONS_FOLDER = path.join(serverFolder, "migrations");
export const DATA_FOLDER = path.join(serverFolder, "data");
export const ADMIN_BUILD_FOLDER = path.join(serverFolder, "../admin/dist");
export const FACE_WORKER_FILE = path.join(__dirname, `faceWorker${path.extname(__filename)}`);
