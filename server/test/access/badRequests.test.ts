import { gzipSync } from "node:zlib";
import { STAFF_COOKIE } from "../../src/middlewares/staffGuard";
import { aPhoto } from "../builders/photos";
import { aStudent } from "../builders/students";
import { serverForAllTests } from "../support/testServer";

const server = serverForAllTests();

const logIn = (api) =>
  api
    .post("/auth/login")
    .type("json")
    .serialize((bytes) => bytes);
const upload = (api) => api.post("/photos").type("multipart/form-data; boundary=edge");
const PART_HEADER =
  '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
const NOT_JSON_TOKEN = `${btoa('{"alg":"HS256","typ":"JWT"}')}.${btoa("not json!")}.signed`;

test.each([
  ["a broken escape in the path", "invalid_input", (api) => api.get("/items/%E0%A4%A")],
  ["a broken escape in an admin page's path", "invalid_input", (api) => api.get("/admin/%E0%A4%A")],
  ["a parameter given twice", "invalid_input", (api) => api.get("/items?q=red&q=blue")],
  [
    "deeply nested JSON",
    "invalid_input",
    (api) => logIn(api).send("[".repeat(40_000) + "]".repeat(40_000)),
  ],
  [
    "an unknown character set",
    "invalid_input",
    (api) => logIn(api).type("application/json; charset=ebcdic").send("{}"),
  ],
  [
    "a body that isn't the gzip it claims",
    "invalid_input",
    (api) => logIn(api).set("Content-Encoding", "gzip").send("{}"),
  ],
  [
    "a small gzip of a huge body",
    "too_large",
    (api) =>
      logIn(api)
        .set("Content-Encoding", "gzip")
        .send(gzipSync(Buffer.alloc(2e6))),
  ],
  [
    "an upload that stops halfway",
    "invalid_input",
    (api) => upload(api).send(`${PART_HEADER}half`),
  ],
  [
    "an upload with no boundary",
    "invalid_input",
    (api) => upload(api).type("multipart/form-data").send("x"),
  ],
  [
    "JSON in place of an upload",
    "invalid_input",
    (api) => api.post("/photos").send({ photo: "x" }),
  ],
  [
    "a token that holds no JSON",
    "unauthenticated",
    (api) => api.get("/me").auth(NOT_JSON_TOKEN, { type: "bearer" }),
  ],
  [
    "a staff cookie that holds an object",
    "unauthenticated",
    (api) => api.get("/admin/api/me").set("Cookie", `${STAFF_COOKIE}=j:{}`),
  ],
])("%s is refused as %s", async (_what, code, send) => {
  const { body } = await send(server.as(await aStudent(server)));

  expect(body.error.code).toBe(code);
});

test.each([
  ["huge.webp", "not_found"],
  ["full.jpg?pass=a&pass=b", "invalid_input"],
  ["full.jpg?pass=%00", "not_found"],
  [`full.jpg?pass=${NOT_JSON_TOKEN}`, "not_found"],
])("a private photo's %s is refused as %s", async (file, code) => {
  const { id } = await aPhoto(server, await aStudent(server));

  expect((await server.visitor.get(`/photos/${id}/${file}`)).body.error.code).toBe(code);
});
