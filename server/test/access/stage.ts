import { fillPath } from "@outlend/shared/contracts/endpoint";
import { stringify } from "node:querystring";
import { aLister } from "../builders/items";
import { aModerator } from "../builders/moderators";
import { aJpeg } from "../builders/photos";
import { serverWithIssuer } from "../support/issuer";
import { serverForAllTests } from "../support/testServer";
import { ALLOWED } from "./table/access";

const OWNER_STATES = {
  owner: { verification: "verified", suspended: false },
  unverified: { verification: "none", suspended: false },
  suspended: { verification: "verified", suspended: true },
};

/** The caller that a route is meant for. */
function usualCallerOf({ access }) {
  return ["owner", "unverified", "moderator"].find((caller) => access[caller] === ALLOWED);
}

/** One server for the whole file, on which any row of the table can be played. */
export function stageForAllTests() {
  const { server, anIdToken } = serverWithIssuer(serverForAllTests);
  const bearer = (student) => ({ authorization: `Bearer ${server.tokenFor(student)}` });

  async function credentialsOf(caller, { owner, moderator }) {
    if (caller === "visitor") return {};
    if (caller === "moderator") return { cookie: (moderator ?? (await aModerator(server))).cookie };
    if (caller === "stranger") return bearer(await aLister(server));
    return bearer(owner);
  }

  /** Sets up new people, and whatever else the route's valid call needs. */
  async function prepare(route) {
    const { method, path, files = [] } = route.endpoint;
    await server.db.deleteFrom("allowances").execute();
    const owner = await aLister(server);
    const moderator = path.startsWith("/admin") ? await aModerator(server) : null;
    const validCall = {
      ...(await route.arrange({ server, owner, moderator, anIdToken })),
      files: {},
    };
    for (const name of files) validCall.files[name] = await aJpeg();

    async function send({ caller = usualCallerOf(route), call = validCall } = {}) {
      const state = OWNER_STATES[caller] ?? OWNER_STATES.owner;
      await server.db.updateTable("users").set(state).where("id", "=", owner.id).execute();
      const credentials = await credentialsOf(caller, { owner, moderator });

      const request = server.visitor[method](fillPath(path, call.params))
        .query(stringify(call.query))
        .set({ ...credentials, ...call.headers });
      for (const [name, bytes] of Object.entries(call.files)) {
        request.attach(name, bytes, "photo.jpg");
      }
      return call.body === undefined
        ? request
        : request.type("json").send(JSON.stringify(call.body));
    }
    return { owner, moderator, validCall, send };
  }

  /** For many calls in a row: it prepares afresh only after one that changed something. */
  function repeatedly(route) {
    let prepared;
    return async function send({ caller, change = (call) => call }) {
      prepared ??= await prepare(route);
      const response = await prepared.send({ caller, call: change(prepared.validCall) });
      if (response.ok && route.endpoint.method !== "get") prepared = null;
      return response;
    };
  }

  return { server, prepare, repeatedly };
}
