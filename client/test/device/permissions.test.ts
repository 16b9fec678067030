import { toPermission } from "@/services/device/toPermission";

test('Android is asked again once "Only this time" has run out', () => {
  expect(toPermission({ status: "denied", granted: false, canAskAgain: true })).toBe("unasked");
});

test("a refusal is final once the phone won't ask again", () => {
  expect(toPermission({ status: "denied", granted: false, canAskAgain: false })).toBe("denied");
});
