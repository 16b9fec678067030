/** A permission that starts as `permission`, and becomes `answer` when the user is asked. */
export function fakePermission(permission, answer) {
  let current = permission;
  return {
    permission: async () => current,
    askPermission: jest.fn(async () => {
      if (current === "unasked") current = answer;
      return current;
    }),
  };
}
