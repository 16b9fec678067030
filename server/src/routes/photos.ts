import { photoEndpoints as endpoints } from "@outlend/shared/contracts/photos";
import { Router } from "express";
import type { Context } from "../context";
import { photoControllers as controllers, sendPhotoFile } from "../controllers/photos";
import { signedIn } from "../middlewares/guards";
import { route } from "./route";

export const photoRoutes = [route(endpoints.upload, signedIn, controllers.upload)];

/** Image views send no token, so a file's link is its guard. */
export function photoFileRouter(context: Context): Router {
  return Router()
    .get("/photos/:id/grid.webp", sendPhotoFile(context, "grid"))
    .get("/photos/:id/full.jpg", sendPhotoFile(context, "full"));
}
