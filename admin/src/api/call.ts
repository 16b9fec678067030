import {
  fillPath,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from "@outlend/shared/contracts/endpoint";
import { errorBodySchema, type ErrorBody } from "@outlend/shared/contracts/errors";
import axios, { isAxiosError } from "axios";

const TIMEOUT_MS = 15_000;

interface AnyRequest {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

export async function call<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
): Promise<ResponseOf<E>> {
  const { params, query, body } = request as AnyRequest;
  const response = await axios<ResponseOf<E>>(fillPath(endpoint.path, params), {
    method: endpoint.method,
    params: query,
    data: body,
    timeout: TIMEOUT_MS,
  });
  return response.data;
}

const NO_ANSWER = {
  code: "unavailable",
  message: "The server didn't answer. Check your connection and try again.",
} as const;

/** What the server said about a failed call. */
export function failureOf(error: unknown): ErrorBody["error"] {
  const body = errorBodySchema.safeParse(isAxiosError(error) && error.response?.data);
  return body.data?.error ?? NO_ANSWER;
}
