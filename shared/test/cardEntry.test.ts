import { cardBrand, formatCardNumber, formatExpiry, typedCardSchema } from "../rules/cardEntry";

const withExpiry = (expiry) =>
  typedCardSchema.safeParse({ number: "4242 4242 4242 4242", expiry, cvc: "123" });

test.each([
  ["4242-4242-4242-4242", "4242 4242 4242 4242"],
  ["378282246310005", "3782 822463 10005"],
  ["4242 ", "4242"],
])("the card number %j shows as %j", (typed, shown) => {
  expect(formatCardNumber(typed)).toBe(shown);
});

test.each([
  ["4", "04"],
  ["1", "1"],
  ["1/", "01"],
  ["12/", "12"],
  ["1231", "12/31"],
  ["4 / 2031", "04/2031"],
])("the expiry %j shows as %j", (typed, shown) => {
  expect(formatExpiry(typed)).toBe(shown);
});

test("the first digits give the brand", () => {
  expect(cardBrand("5555 5")).toBe("Mastercard");
});

test.each(["04/99", "04/2099"])("the expiry %s is April 2099", (expiry) => {
  expect(withExpiry(expiry).data).toMatchObject({ expMonth: 4, expYear: 2099 });
});

test.each([
  ["13/99", "Enter the expiry as MM/YY."],
  ["04/21", "That card has expired."],
])("the expiry %s is refused beside its field", (expiry, message) => {
  expect(withExpiry(expiry).error.issues).toMatchObject([{ path: ["expiry"], message }]);
});

test("a number with one digit wrong is refused beside its field", () => {
  const typed = { number: "4242 4242 4242 4243", expiry: "04/99", cvc: "123" };

  expect(typedCardSchema.safeParse(typed).error.issues).toMatchObject([{ path: ["number"] }]);
});
