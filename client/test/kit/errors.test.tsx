import { render } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { FieldError } from "@/components/bases/FieldError";
import { Notice } from "@/components/bases/Notice";

jest.mock("@/components/bases/Icon");

test.each([
  ["That isn't the code.", FieldError],
  ["Your card was refused.", Notice],
])("VoiceOver reads out %j as it appears", (message, Problem) => {
  jest.replaceProperty(Platform, "OS", "ios");

  render(<Problem tone="danger" message={message} />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(message, {
    queue: true,
  });
});
