import type { Endpoint } from "@outlend/shared/contracts/endpoint";
import type { RequestHandler } from "express";
import type { Context } from "../context";
import type { Call, Controller } from "../controllers/controller";
import type { Guard } from "../middlewares/guards";
import { readFiles } from "../middlewares/readFiles";

export interface Route {
  endpoint: Endpoint;
  guard: Guard<unknown>;
  handler(context: Context): RequestHandler;
}

/** Joins a contract to its guard and its controller. The guard runs before anything is parsed. */
export function route<E extends Endpoint, Caller>(
  endpoint: E,
  guard: Guard<Caller>,
  controller: NoInfer<Controller<E, Caller>>,
): Route {
  function handler(context: Context): RequestHandler {
    return async (request, response) => {
      const call = {
        caller: await guard(context, request),
        params: endpoint.params?.parse(request.params),
        query: endpoint.query?.parse(request.query),
        headers: endpoint.headers?.parse(request.headers),
        body: endpoint.body?.parse(request.body ?? {}),
        files: endpoint.files && (await readFiles(endpoint.files, request, response)),
        request,
        response,
      };
      const result = await controller(context, call as unknown as Call<E, Caller>);

      response.set("Cache-Control", "no-store");
      if (endpoint.response) response.status(endpoint.status ?? 200).json(result);
      else response.status(204).end();
    };
  }
  return { endpoint, guard, handler };
}
