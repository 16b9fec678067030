import type { z } from "zod";

/**
 * One HTTP call. The server parses requests with it, the phone and the admin call through it, and
 * the OpenAPI document is generated from it.
 */
export interface Endpoint {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Header names are lower-case. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** The multipart fields, each holding one image. */
  files?: readonly string[];
  /** Without one, the answer is 204. */
  response?: z.ZodType;
  /** For a call that creates something; otherwise 200. */
  status?: 201;
}

export type Endpoints = Record<string, Endpoint>;

type Part = "params" | "query" | "headers" | "body";

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** The same, once the server has parsed it. */
export type ParsedRequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type FilesOf<E extends Endpoint, File> = E extends { files: readonly string[] }
  ? { files: Record<E["files"][number], File> }
  : unknown;

export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E["response"]>
  : void;

export function fillPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
