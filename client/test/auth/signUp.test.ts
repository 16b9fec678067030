import { authEndpoints } from "@outlend/shared/contracts/auth";
import { campusEndpoints } from "@outlend/shared/contracts/campuses";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { aSignIn, MY_CAMPUS } from "../server/accounts";
import { campusPage } from "../server/campuses";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { fillIn, findButton, pressButton } from "../support/forms";

const server = memoryServerForEachTest();

const born = (day, month, year) => ({
  "Day of birth": day,
  "Month of birth": month,
  "Year of birth": year,
});

async function passLogin(options = {}) {
  const app = await server.open("/sign-up", { tokens: null, ...options });
  await fillIn({ Email: " Mia@Example.com", Password: "a long password" });
  await pressButton("Continue");
  return app;
}

async function passAboutYou(fields = {}, options = {}) {
  const app = await passLogin(options);
  await fillIn({ "Full name": "Mia Nguyen", ...born("4", "3", "2005"), ...fields });
  await pressButton("Continue");
  return app;
}

async function acceptAndCreate() {
  await userEvent.press(await screen.findByRole("checkbox"));
  await pressButton("Create account");
}

test("the three steps make an account and lead to Verify", async () => {
  server.on(campusEndpoints.search, campusPage(MY_CAMPUS));
  server.on(authEndpoints.signUp, aSignIn({ verification: "none" }));
  const app = await passAboutYou();

  await pressButton(/School or campus/);
  await userEvent.press(await screen.findByText(/Kensington NSW/));
  await acceptAndCreate();

  await waitFor(() => expect(app.pathname()).toBe("/verify"));
  expect(server.callsTo(authEndpoints.signUp)[0].body).toEqual({
    email: "mia@example.com",
    password: "a long password",
    displayName: "Mia Nguyen",
    dob: "2005-03-04",
    campusId: MY_CAMPUS.id,
    acceptedTerms: true,
  });
});

test("a short password stops the first step", async () => {
  await server.open("/sign-up", { tokens: null });

  await fillIn({ Email: "mia@example.com", Password: "short" });
  await pressButton("Continue");

  expect(await screen.findByRole("alert")).toHaveTextContent("Use at least 8 characters.");
});

test.each([
  ["a day that doesn't exist", born("30", "2", "2005"), /isn't a real date/],
  ["a two-digit year", born("4", "3", "05"), /year in full/],
  ["a missing month", born("4", "", "2005"), /day, month and year/],
  ["a ten-year-old", born("4", "3", String(new Date().getFullYear() - 10)), /at least 13/],
  ["a phone number in the name", { "Full name": "Mia 0412 345 678" }, /contact details/],
])("%s stops the second step, with the reason", async (_, fields, reason) => {
  await passAboutYou(fields);

  expect(await screen.findByRole("alert")).toHaveTextContent(reason);
});

test("the date of birth is read back in words", async () => {
  await passLogin();

  await fillIn(born("4", "3", "2005"));

  expect(screen.getByText(/That's 4 March 2005/)).toBeOnTheScreen();
});

test("the last step has a safety reminder", async () => {
  await passAboutYou();

  expect(await screen.findByRole("link", { name: /Safety tip/ })).toBeOnTheScreen();
});

test("no account is made until the terms are accepted", async () => {
  await passAboutYou();

  await pressButton("Create account");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Accept the terms/);
});

test("reading the terms and going back a step loses nothing", async () => {
  await passAboutYou();
  await pressButton("Terms of use");
  await screen.findByText("When you borrow");

  await pressButton("Back");
  await pressButton("Back");

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Mia Nguyen");
});

test("leaving with something typed asks first", async () => {
  await server.open("/sign-up", { tokens: null });
  await fillIn({ Email: "mia@example.com" });

  await pressButton("Back");

  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});

test("a taken email goes back to the email field", async () => {
  const message = "That email already has an account.";
  server.on(authEndpoints.signUp, refuse("email_taken", message, { email: message }));
  await passAboutYou();

  await acceptAndCreate();

  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent(message);
});

test("a failure on the server's side is shown on the last step", async () => {
  server.on(authEndpoints.signUp, refuse("internal"));
  await passAboutYou();

  await acceptAndCreate();

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox")).toBeChecked();
});

test("an account can't be made while offline", async () => {
  await passAboutYou({}, { connected: false });

  expect(await findButton("Create account")).toBeDisabled();
});
