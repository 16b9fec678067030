import { authEndpoints } from "@outlend/shared/contracts/auth";
import { screen, waitFor } from "@testing-library/react-native";
import { TOKENS_KEY } from "@/hooks/auth/useStoredTokens";
import { aSignIn } from "../server/accounts";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { fillIn, findButton, pressButton } from "../support/forms";

const server = memoryServerForEachTest();

async function signIn(answer, email = "mia@example.com") {
  server.on(authEndpoints.logIn, answer);
  const app = await server.open("/sign-in", { tokens: null });
  await fillIn({ Email: email, Password: "a long password" });
  await pressButton("Sign in");
  return app;
}

test("signing in opens Browse, with the tokens in secure storage", async () => {
  const app = await signIn(aSignIn());

  await waitFor(() => expect(app.pathname()).toBe("/"));
  expect(JSON.parse(await app.services.secureStorage.read(TOKENS_KEY))).toEqual({
    accessToken: "access",
    refreshToken: "refresh",
  });
});

test("a mistyped email is pointed out before anything is sent", async () => {
  await signIn(aSignIn(), "mia@example");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Enter an email address/);
  expect(server.callsTo(authEndpoints.logIn)).toEqual([]);
});

test("a refusal is shown, and what was typed stays", async () => {
  await signIn(refuse("wrong_credentials", "That email and password don't match."));

  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("mia@example.com");
});

test("a slow server leaves the button busy", async () => {
  await signIn(never);

  expect(await screen.findByRole("button", { name: "Sign in", busy: true })).toBeDisabled();
});

test("signing in is off while offline", async () => {
  await server.open("/sign-in", { tokens: null, connected: false });

  expect(await findButton("Sign in")).toBeDisabled();
});

test("the password can be shown", async () => {
  await server.open("/sign-in", { tokens: null });

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});
