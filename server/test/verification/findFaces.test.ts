import { describeFaces } from "../../src/services/faces/faceModels";
import { findIdFaces } from "../../src/services/faces/findFaces";

jest.mock("../../src/services/faces/faceModels", () => ({ describeFaces: jest.fn() }));

function detectorFinds(...faces) {
  describeFaces.mockImplementation(async (_photo, { turn, inputSize }) =>
    faces.filter((face) => face.turn === turn && face.inputSize === inputSize),
  );
}

test("an unsure, upside-down face on an ID doesn't end the search", async () => {
  const upright = { inputSize: 416, turn: 0, confidence: 0.99 };
  detectorFinds({ inputSize: 800, turn: 180, confidence: 0.56 }, upright);

  expect(await findIdFaces(new Uint8Array())).toContain(upright);
});

test("a sure face on an ID ends the search", async () => {
  const first = { inputSize: 800, turn: 90, confidence: 0.95 };
  detectorFinds(first, { inputSize: 416, turn: 0, confidence: 0.6 });

  expect(await findIdFaces(new Uint8Array())).toEqual([first]);
});
