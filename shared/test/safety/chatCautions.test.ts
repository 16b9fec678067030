import { chatCaution } from "../../rules/chatCautions";

test.each([
  "Sure, come to my place and try it on",
  "u can pick it up from mine",
  "ill drop it at your house tonight",
  "my place or yours?",
  "whats ur address",
  "i can give you a lift",
])("%j draws a caution about homes and cars", (text) => {
  expect(chatCaution(text)).toMatch(/home or in a car/);
});

test.each(["can u send me the code now", "the code is 4821", "whats the code?"])(
  "%j draws a caution about the handover code",
  (text) => {
    expect(chatCaution(text)).toMatch(/only in person/);
  },
);

test.each([
  "mine is a size 10",
  "ill check when i get home",
  "it's at my place so ill bring it tomorrow",
  "mum will pick me up after",
  "come over to the library desk",
  "whats the dress code?",
  "style code 2210",
])("%j draws no caution", (text) => {
  expect(chatCaution(text)).toBeNull();
});
