import type { passwordEndpoints } from "@outlend/shared/contracts/passwords";
import { limitSignIns } from "../middlewares/limitSignIns";
import { changePassword } from "../models/auth/changePassword";
import { requestReset } from "../models/auth/requestReset";
import { resetPassword } from "../models/auth/resetPassword";
import type { Controller, Controllers } from "./controller";

export const resetControllers: Controllers<Omit<typeof passwordEndpoints, "change">, null> = {
  async requestReset(context, { body, request }) {
    await limitSignIns(context, request);
    await requestReset(context, body.email);
  },
  async reset(context, { body, request }) {
    await limitSignIns(context, request);
    return resetPassword(context, body);
  },
};

export const changePasswordController: Controller<typeof passwordEndpoints.change> = (
  context,
  { caller, body },
) => changePassword(context, caller, body);
