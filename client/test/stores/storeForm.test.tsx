import { storeEndpoints } from "@outlend/shared/contracts/stores";
import { screen, waitFor } from "@testing-library/react-native";
import { MY_CAMPUS } from "../server/accounts";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { anOwnStore } from "../server/stores";
import { fillIn, pressButton } from "../support/forms";

const server = memoryServerForEachTest();

async function saveWith(button) {
  await pressButton(button);
  await waitFor(() => expect(screen.queryByLabelText("Store name")).toBeNull());
}

function acceptSaves() {
  server.on(storeEndpoints.save, ({ body }) => {
    server.on(storeEndpoints.mine, anOwnStore(body));
    return anOwnStore(body);
  });
}

test("a store is set up at the student's own campus", async () => {
  server.on(storeEndpoints.mine, null);
  acceptSaves();
  await server.open("/my-store");

  await pressButton("Set up my store");
  await fillIn({ "Store name": "Second Spin" });
  await saveWith("Open my store");

  await screen.findByText("List your first item");
  expect(server.callsTo(storeEndpoints.save)[0].body).toEqual({
    name: "Second Spin",
    bio: "",
    campusId: MY_CAMPUS.id,
  });
});

test("My store shows a new name once it is saved", async () => {
  acceptSaves();
  await server.open("/my-store");

  await pressButton("Edit store");
  await fillIn({ "Store name": "Second Spin" });
  await saveWith("Save");

  expect(await screen.findByText("Second Spin")).toBeOnTheScreen();
});

test("a refused bio keeps its text, with the reason beside it", async () => {
  server.on(
    storeEndpoints.save,
    refuse("invalid_input", "No.", { bio: "Leave out phone numbers." }),
  );
  await server.open("/edit-store");

  await fillIn({ "Bio (optional)": "Text 0412 345 678" });
  await pressButton("Save");

  expect(await screen.findByText("Leave out phone numbers.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bio (optional)")).toHaveDisplayValue("Text 0412 345 678");
});

test("going back with unsaved typing asks first", async () => {
  await server.open("/my-store");
  await pressButton("Edit store");
  await fillIn({ "Store name": "Second Spin" });

  await pressButton("Back");

  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});
