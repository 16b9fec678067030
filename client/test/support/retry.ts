import { screen, waitFor } from "@testing-library/react-native";

/**
 * Finds and checks the button in one step. The app also retries by itself when its socket connects,
 * so a button that was found a moment ago may have made way for the skeleton.
 */
export const expectRetryOffered = () =>
  waitFor(() => expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled());
