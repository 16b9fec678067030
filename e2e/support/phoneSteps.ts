// Covered screens stay in the page, so each step looks only at what is visible.

export const control = (page, role, name) => page.getByRole(role, { name, exact: true });
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export const press = (page, name) => control(page, "button", name).click();
export const tick = (page, name) => control(page, "checkbox", name).click();
export const choose = (page, name) => control(page, "radio", name).click();
export const openTab = (page, name) => page.getByRole("tab", { name }).click();
export const pick = (page, label, value) => control(page, "combobox", label).selectOption(value);
export const see = (page, words) => text(page, words).first().waitFor();

/** Replaces the text of fields, by their labels. */
export async function fillIn(page, fields) {
  for (const [label, typed] of Object.entries(fields)) {
    await control(page, "textbox", label)
      .or(control(page, "searchbox", label))
      .fill(typed);
  }
}

/** Presses a button that opens the camera or the photo library, and gives it pictures. */
export async function givePictures(page, button, pictures) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, button)]);
  await chooser.setFiles(pictures);
}

/** Chooses one option through its filter's chip, and shows the results. */
export async function filterBy(page, chip, option) {
  await press(page, chip);
  await tick(page, new RegExp(`^${option}(,|$)`));
  await press(page, /^Show .*outfits?$/);
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

export async function sortBy(page, order) {
  await press(page, /^Sort:/);
  await choose(page, order);
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

export async function fillInCheckout(page, cardNumber = "4242 4242 4242 4242") {
  await press(page, "Campus library");
  for (const check of await page.getByRole("checkbox").all()) await check.click();
  await fillIn(page, { "Card number": cardNumber, Expiry: "1245", "Security code": "123" });
}
