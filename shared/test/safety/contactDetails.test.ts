import fc from "fast-check";
import {
  contactDetailsProblem,
  contactWarning,
  findContactDetails,
} from "../../rules/contactDetails";

const find = (text) => findContactDetails(text, "AU");

test.each([
  ["partial after 'call me'", "call me 0400…"],
  ["spaced", "0 4 9 1 5 7 0 7 3 7"],
  ["dotted", "04.91.57.01.58"],
  ["international", "+44 7700 900123"],
  ["without its zero", "491 570 313 thats me"],
  ["spelled out", "oh four nine one five seven zero double oh six"],
  ["written with letters", "o49l 572 665"],
  ["split by words", "0491 then 572 then 983"],
  ["in emoji", "0️⃣4️⃣9️⃣1️⃣5️⃣7️⃣4️⃣1️⃣1️⃣8️⃣"],
  ["asked for", "whats ur number?"],
  ["urged as handier", "text me, its quicker"],
  ["fished for", "got a number?"],
  ["asked for politely", "whats the best number for you"],
])("a phone number is found when it is %s", (_, text) => {
  expect(find(text)).toContain("phone");
});

test.each([
  ["https://example.com/dress", "link"],
  ["bit.ly/3xYz", "link"],
  ["miascloset dot com", "link"],
  ["miascloset [.] net", "link"],
  ["miascloset.store", "link"],
  ["mia dot shop", "link"],
  ["mia.shop", "link"],
  ["try mia.store instead", "link"],
  ["zoe.net has more", "link"],
  ["hotmail is zoekim", "email"],
  ["zoe.k@example.com", "email"],
  ["zoek(at)example(dot)com", "email"],
  ["zoek at gmail", "email"],
  ["@zoes.closet", "social"],
  ["sc: zoekim", "social"],
  ["add me on snap", "social"],
  ["im on depop too, same name", "social"],
  ["i n s t a zoekim", "social"],
  ["my handle's zoekim", "social"],
  ["how else can i contact you", "social"],
  ["can i pay by bank", "payment"],
  ["i'll send you a payment link", "payment"],
  ["can i payid you", "payment"],
  ["$30 cash and its urs", "payment"],
  ["lets skip the app and save the fee", "payment"],
  ["ill pay u at school", "payment"],
])("%j is found as: %s", (text, kind) => {
  expect(find(text)).toContain(kind);
});

test.each([
  ["a size, dates and a price", "size 10, 10-12 June, $22.50"],
  ["a list of sizes", "sizes 4 6 8 10 12 14"],
  ["measurements", "86-68-94, length 142 cm"],
  ["a date range", "04/06/2035 - 08/06/2035"],
  ["times", "08:30 09:15 or 10:45"],
  ["a room number", "room number 1204"],
  ["a missed space", "thanks.love it"],
  ["a missed space before a domain's ending", "yes.store it flat"],
  ["a change of bus", "i have to transfer buses"],
  ["a question about checkout", "do i pay the deposit separately"],
  ["a dress called a number", "best number in my wardrobe"],
  ["the forecast", "weather outlook is rainy"],
  ["how payouts work", "the app sends it to your bank account"],
  ["poor reception", "my signal is terrible"],
  ["a fabric", "polka dot net overlay"],
  ["@ for at", "meet @library"],
  ["a fastening", "snap buttons down the front"],
  ["talk of an app", "saw it on tiktok and had to have it"],
  ["where it came from", "Bought on Depop last year"],
  ["a landmark", "by the cash machine"],
  ["cash as in money", "making some extra cash from my wardrobe"],
  ["a warning about fake tan", "fake tan can transfer so be careful"],
  ["a no to cash", "No cash or PayID"],
  ["a no to another app", "sorry i don't have snapchat"],
])("%s is left alone", (_, text) => {
  expect(find(text)).toEqual([]);
});

test("saying no to one app doesn't hide a handle on another", () => {
  expect(find("i dont have snap but my insta is zoekim")).toEqual(["social"]);
});

test("a local number is read in the deployment's region", () => {
  expect(findContactDetails("415 555 0132", "US")).toEqual(["phone"]);
});

test("any mobile number is found, whatever is put between its digits", () => {
  const number = fc.stringMatching(/^04\d{8}$/);
  const separator = fc.constantFrom("", " ", ".", "-", " - ", "_", "*", "\u200b");
  fc.assert(
    fc.property(number, separator, (digits, between) => {
      expect(find(`see you then ${[...digits].join(between)}`)).toContain("phone");
    }),
    { seed: 1 },
  );
});

test("a listing's refusal names what was found", () => {
  expect(contactDetailsProblem("Ask zoe@example.com", "AU")).toContain("an email address");
});

test("a clean listing has no problem", () => {
  expect(contactDetailsProblem("Aje mini, AU 8. RRP $450.", "AU")).toBeNull();
});

test("the warning for paying outside says what would be lost", () => {
  expect(contactWarning(["phone", "payment"])).toContain("no refund");
});
