import { socialEndpoints } from "@outlend/shared/contracts/socialSignIn";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { aSignIn } from "../server/accounts";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { fillIn, findButton, pressButton } from "../support/forms";

const server = memoryServerForEachTest();

const UNI = { name: "Uni", issuer: "https://login.uni.example", clientId: "outlend" };
const SCHOOL = { name: "School", issuer: "https://login.school.example", clientId: "outlend" };
const NEWCOMER = { signUpToken: "token", email: "riley@uni.example", suggestedName: "Riley Chen" };

function openWithIssuers(options = {}) {
  server.on(socialEndpoints.providers, { results: [UNI, SCHOOL], nextCursor: null });
  server.on(socialEndpoints.nonce, { nonce: "nonce" });
  return server.open("/welcome", { tokens: null, ...options });
}

test("someone signed out who opens a link inside the app lands on Welcome", async () => {
  const app = await server.open("/profile", { tokens: null });

  expect(await findButton("Create account")).toBeOnTheScreen();
  expect(app.pathname()).toBe("/welcome");
});

test("Welcome says when the phone is offline", async () => {
  await server.open("/welcome", { tokens: null, connected: false });

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test("a button shows only for an issuer that is set and works on this phone", async () => {
  const socialSignIn = { supports: (provider) => provider.name === "Uni" };
  await openWithIssuers({ services: { socialSignIn } });

  expect(await findButton(/^Continue with/)).toHaveAccessibleName(/Uni/);
});

test("a known identity signs in with the server's nonce", async () => {
  server.on(socialEndpoints.logIn, aSignIn());
  const app = await openWithIssuers();

  await pressButton("Continue with Uni");

  await waitFor(() => expect(app.pathname()).toBe("/"));
  expect(app.services.socialSignIn.prompt).toHaveBeenCalledWith(UNI, "nonce");
});

test("a code that comes with the ID token goes to the server too", async () => {
  const body = { idToken: "id-token", authorizationCode: "code" };
  server.on(socialEndpoints.logIn, aSignIn());
  const app = await openWithIssuers();
  app.services.socialSignIn.prompt.mockResolvedValue(body);

  await pressButton("Continue with Uni");

  await waitFor(() => expect(app.pathname()).toBe("/"));
  expect(server.callsTo(socialEndpoints.logIn)).toMatchObject([{ body }]);
});

test("a new identity finishes signing up without an email or a password", async () => {
  server.on(socialEndpoints.logIn, NEWCOMER);
  server.on(socialEndpoints.signUp, aSignIn({ verification: "none" }));
  const app = await openWithIssuers();

  await pressButton("Continue with Uni");
  await fillIn({ "Day of birth": "14", "Month of birth": "3", "Year of birth": "2005" });
  await pressButton("Continue");
  await userEvent.press(await screen.findByRole("checkbox"));
  await pressButton("Create account");

  await waitFor(() => expect(app.pathname()).toBe("/verify"));
  expect(server.callsTo(socialEndpoints.signUp)).toMatchObject([
    { body: { signUpToken: "token", displayName: "Riley Chen" } },
  ]);
});

test("backing out at the issuer signs nobody in", async () => {
  const { prompt } = (await openWithIssuers()).services.socialSignIn;
  prompt.mockResolvedValue(null);

  await pressButton("Continue with Uni");

  await waitFor(() => expect(prompt).toHaveBeenCalled());
  await screen.findByRole("button", { name: "Continue with Uni", disabled: false });
  expect(server.callsTo(socialEndpoints.logIn)).toEqual([]);
});

test("a failure at the issuer is put in plain words", async () => {
  const app = await openWithIssuers();
  app.services.socialSignIn.prompt.mockRejectedValue(new Error("invalid_grant"));

  await pressButton("Continue with Uni");

  expect(await screen.findByText("Signing in with Uni didn't work. Try again.")).toBeOnTheScreen();
});

test("the server's reason for refusing an identity is shown", async () => {
  server.on(socialEndpoints.logIn, refuse("email_taken", "That email already has an account."));
  await openWithIssuers();

  await pressButton("Continue with Uni");

  expect(await screen.findByText("That email already has an account.")).toBeOnTheScreen();
});
