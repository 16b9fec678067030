import * as guards from "@outlend/server/src/middlewares/guards";
import { staff } from "@outlend/server/src/middlewares/staffGuard";
import type { Route } from "@outlend/server/src/routes/route";
import type { Endpoint } from "@outlend/shared/contracts/endpoint";
import { errorBodySchema } from "@outlend/shared/contracts/errors";
import type { z } from "zod";
import { jsonSchema } from "./jsonSchema";

const student = { student: [] };

const ACCESS = new Map<Route["guard"], { description?: string; security: object[] }>([
  [guards.anyone, { security: [] }],
  [guards.studentOrVisitor, { security: [{}, student] }],
  [guards.signedIn, { security: [student] }],
  [guards.verified, { security: [student], description: "For verified students." }],
  [
    guards.signedInEvenIfSuspended,
    { security: [student], description: "Open to suspended students too." },
  ],
  [staff, { security: [{ staff: [] }] }],
]);

function json(schema: z.ZodType, io: "input" | "output"): object {
  return { "application/json": { schema: jsonSchema(schema, io) } };
}

function parameters(place: string, group: z.ZodObject | undefined): object[] {
  return Object.entries<z.ZodType>(group?.shape ?? {}).map(([name, schema]) => ({
    name,
    in: place,
    required: !schema.safeParse(undefined).success,
    schema: jsonSchema(schema, "output"),
  }));
}

function requestBody({ body, files }: Endpoint): object | undefined {
  if (!files) return body && { content: json(body, "input") };
  const properties = Object.fromEntries(
    files.map((name) => [name, { type: "string", format: "binary" }]),
  );
  return {
    content: { "multipart/form-data": { schema: { type: "object", properties, required: files } } },
  };
}

export function describeRoute({ endpoint, guard }: Route): object {
  const { path, summary, params, query, headers, response, status = 200 } = endpoint;
  const access = ACCESS.get(guard);
  if (!access) throw new Error(`Say who may call ${path}, in ACCESS.`);

  return {
    summary,
    tags: path.split("/").slice(1, 2),
    ...access,
    parameters: [
      ...parameters("path", params),
      ...parameters("query", query),
      ...parameters("header", headers),
    ],
    requestBody: requestBody(endpoint),
    responses: {
      [response ? status : 204]: {
        description: "Done",
        content: response && json(response, "output"),
      },
      default: { description: "Refused", content: json(errorBodySchema, "output") },
    },
  };
}
