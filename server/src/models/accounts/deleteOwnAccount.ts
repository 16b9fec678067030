import type { Context } from "../../context";
import { confirmPassword } from "../auth/confirmPassword";
import { deleteAccount } from "./deleteAccount";
import { getAccount } from "./getAccount";

export async function deleteOwnAccount(
  context: Context,
  userId: string,
  password = "",
): Promise<void> {
  const { hasPassword } = await getAccount(context, userId);
  if (hasPassword) await confirmPassword(context, userId, "password", password);
  await deleteAccount(context, userId);
}
