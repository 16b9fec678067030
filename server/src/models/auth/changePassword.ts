import type { PasswordChange } from "@outlend/shared/contracts/passwords";
import type { Context } from "../../context";
import { confirmPassword } from "./confirmPassword";
import type { Student } from "./identifyStudent";
import { replacePassword } from "./replacePassword";

export async function changePassword(
  context: Context,
  student: Student,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  await confirmPassword(context, student.id, "currentPassword", currentPassword);
  await replacePassword(context, student.id, password, student.signInId);
}
