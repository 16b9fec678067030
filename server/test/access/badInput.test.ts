import { errorBodySchema } from "@outlend/shared/contracts/errors";
import { parse, stringify } from "node:querystring";
import { runDueJobs } from "../support/runJobs";
import { mutate, mutationsOf, pathsIn } from "./mutations";
import { stageForAllTests } from "./stage";
import { ROUTES } from "./table";

const { server, prepare, repeatedly } = stageForAllTests();

const partsOf = (endpoint) =>
  ["params", "query", "headers", "body"].filter((part) => endpoint[part]);

/** Every field of the valid call, and those of the contract that it leaves out. */
function fieldsOf(endpoint, call) {
  const paths = partsOf(endpoint).flatMap((part) => [
    ...pathsIn(call[part], part).filter((path) => path !== part || part === "body"),
    ...Object.keys(endpoint[part].shape ?? {}).map((key) => `${part}.${key}`),
  ]);
  return [...new Set(paths)];
}

const asText = (value) =>
  typeof value === "string" ? value.toWellFormed() : JSON.stringify(value);
const mapValues = (object = {}, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));

/** Outside its body, a call can carry only text. */
function asSent({ params, query, headers, ...rest }) {
  return {
    ...rest,
    params: mapValues(params, asText),
    query: parse(stringify(mapValues(query, (value = []) => [value].flat().map(asText)))),
    headers: mapValues(headers, (value) => encodeURIComponent(asText(value))),
  };
}

const ZODS_OWN_WORDING = /"(Invalid|Too big|Too small|Unrecognized)\b/;

const isClearRefusal = (status, body) =>
  status < 500 &&
  errorBodySchema.safeParse(body).success &&
  !ZODS_OWN_WORDING.test(JSON.stringify(body));

test.each(ROUTES.filter(({ endpoint }) => partsOf(endpoint).length > 0))(
  "$name takes or clearly refuses any input",
  async (route) => {
    const { endpoint } = route;
    const { validCall } = await prepare(route);
    const passesContract = (call) => {
      const sent = asSent(call);
      return partsOf(endpoint).every((part) => endpoint[part].safeParse(sent[part]).success);
    };
    const send = repeatedly(route);
    const faults = [];
    server.logs.length = 0;

    for (const changes of mutationsOf(validCall, fieldsOf(endpoint, validCall), passesContract)) {
      const { ok, status, body } = await send({ change: (call) => asSent(mutate(call, changes)) });
      if (!ok && !isClearRefusal(status, body)) {
        faults.push(`${status} for ${JSON.stringify(changes)}`);
      }
    }
    await runDueJobs(server);

    expect([...faults, ...server.loggedErrors()]).toEqual([]);
  },
);
