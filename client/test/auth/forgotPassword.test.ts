import { passwordEndpoints } from "@outlend/shared/contracts/passwords";
import { screen, waitFor } from "@testing-library/react-native";
import { aSignIn } from "../server/accounts";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { fillIn, findButton, pressButton } from "../support/forms";

const server = memoryServerForEachTest();

async function askForCode(answer?) {
  server.on(passwordEndpoints.requestReset, answer);
  const app = await server.open("/sign-in", { tokens: null });
  await fillIn({ Email: "mia+uni@example.com" });
  await pressButton("Forgot your password?");
  await pressButton("Email me a code");
  return app;
}

async function enterCode() {
  await fillIn({ Code: "1234 5678", "New password": "a newer password" });
  await pressButton("Save and sign in");
}

test("the emailed code and a new password sign in", async () => {
  server.on(passwordEndpoints.reset, aSignIn());
  const app = await askForCode();

  await enterCode();

  await waitFor(() => expect(app.pathname()).toBe("/"));
  expect(server.callsTo(passwordEndpoints.reset)[0].body).toEqual({
    email: "mia+uni@example.com",
    code: "12345678",
    password: "a newer password",
  });
});

test("a wrong code is pointed out beside its field", async () => {
  const message = "That code is wrong or has expired.";
  server.on(passwordEndpoints.reset, refuse("invalid_input", message, { code: message }));
  await askForCode();

  await enterCode();

  expect(await screen.findByRole("alert")).toHaveTextContent(message);
});

test("another code can be sent", async () => {
  await askForCode();

  await pressButton("Send another code");

  expect(await screen.findByText(/newest email/)).toBeOnTheScreen();
  expect(server.callsTo(passwordEndpoints.requestReset)).toHaveLength(2);
});

test("asking too often shows the reason", async () => {
  await askForCode(refuse("too_many_requests", "That's a lot of codes."));

  expect(await screen.findByText("That's a lot of codes.")).toBeOnTheScreen();
});

test("a code can't be asked for while offline", async () => {
  await server.open("/forgot-password", { tokens: null, connected: false });

  expect(await findButton("Email me a code")).toBeDisabled();
});
