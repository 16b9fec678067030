import { fakePermission } from "./permission";

export function fakeLocator({ permission = "denied", answer = "granted", position = null } = {}) {
  return { ...fakePermission(permission, answer), position: async () => position };
}
