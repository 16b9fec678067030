import { deploymentEndpoints } from "@outlend/shared/contracts/deployment";
import { passwordEndpoints } from "@outlend/shared/contracts/passwords";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { screen } from "@testing-library/react-native";
import { anAccount } from "../server/accounts";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { fillIn, pressButton } from "../support/forms";
import { expectRetryOffered } from "../support/retry";

const server = memoryServerForEachTest();

async function rename(answer) {
  server.on(accountEndpoints.update, answer);
  await server.open("/profile");
  await pressButton("Name and campus");
  await fillIn({ "Full name": "Mia Tran" });
  await pressButton("Save");
}

async function changePassword(answer?) {
  server.on(passwordEndpoints.change, answer);
  await server.open("/settings/password");
  await fillIn({ "Current password": "a long password", "New password": "a newer password" });
  await pressButton("Save password");
}

test("a saved name shows on the profile", async () => {
  await rename(({ body }) => anAccount(body));

  expect(await screen.findByText("Mia Tran")).toBeOnTheScreen();
});

test("a failed save is shown, and keeps the new name", async () => {
  await rename(refuse("internal"));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Mia Tran");
});

test("a changed password is confirmed", async () => {
  await changePassword();

  expect(await screen.findByText("Your password is changed.")).toBeOnTheScreen();
});

test("a wrong current password is pointed out beside its field", async () => {
  const message = "That isn't your current password.";
  await changePassword(refuse("invalid_input", message, { currentPassword: message }));

  expect(await screen.findByRole("alert")).toHaveTextContent(message);
});

test("Contact us gives the operator's address", async () => {
  await server.open("/settings/contact");

  expect(await screen.findByText("help@outlend.example")).toBeOnTheScreen();
});

test("Contact us offers a retry when the address didn't load", async () => {
  server.on(deploymentEndpoints.market, refuse("internal"));
  await server.open("/settings/contact");

  await expectRetryOffered();
});

test("a legal page can be read signed out and offline", async () => {
  await server.open("/legal/privacy", { tokens: null, connected: false });

  expect(await screen.findByText("Your selfie and ID")).toBeOnTheScreen();
});

test("an unknown legal page says so", async () => {
  await server.open("/legal/cookies", { tokens: null });

  expect(await screen.findByText("That link goes nowhere")).toBeOnTheScreen();
});
