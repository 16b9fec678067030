import { authEndpoints } from "@outlend/shared/contracts/auth";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { waitFor } from "@testing-library/react-native";
import { TOKENS_KEY } from "@/hooks/auth/useStoredTokens";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { endApp } from "../support/endApp";
import { findButton, pressButton } from "../support/forms";
import { everythingStored } from "../support/phoneStorage";

const server = memoryServerForEachTest();

async function openUntilCached() {
  await server.open("/profile");
  await waitFor(async () => expect(await everythingStored()).toContain("mia@example.com"));
}

async function signOut(answer?) {
  server.on(authEndpoints.logOut, answer);
  await pressButton("Sign out");
  await pressButton("Yes, sign out");
  await findButton("Create account");
}

test("signing out tells the server", async () => {
  await server.open("/profile");

  await signOut();

  await waitFor(() =>
    expect(server.callsTo(authEndpoints.logOut)).toMatchObject([
      { body: { refreshToken: "refresh" } },
    ]),
  );
});

test("signing out clears the cache", async () => {
  await openUntilCached();

  await signOut();

  await waitFor(async () => expect(await everythingStored()).not.toContain("mia@example.com"));
});

test("signing out while offline still erases the tokens", async () => {
  await openUntilCached();
  await endApp();
  const app = await server.open("/profile", { connected: false });

  await signOut(never);

  expect(await app.services.secureStorage.read(TOKENS_KEY)).toBeNull();
});

test("a sign-in that was ended elsewhere goes back to Welcome", async () => {
  server.on(accountEndpoints.get, refuse("unauthenticated"));
  server.on(authEndpoints.refresh, refuse("unauthenticated"));

  await server.open("/profile");

  expect(await findButton("Create account")).toBeOnTheScreen();
});
