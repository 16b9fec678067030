import type {
  Endpoint,
  FilesOf,
  ParsedRequestOf,
  ResponseOf,
} from "@outlend/shared/contracts/endpoint";
import type { Request, Response } from "express";
import type { Context } from "../context";
import type { Student } from "../models/auth/identifyStudent";

/** A request that has passed its guard and been parsed with its contract. */
export type Call<E extends Endpoint, Caller> = ParsedRequestOf<E> &
  FilesOf<E, Buffer> & { caller: Caller; request: Request; response: Response };

export type Controller<E extends Endpoint, Caller = Student> = (
  context: Context,
  call: Call<E, Caller>,
) => Promise<ResponseOf<E>>;

/** A controller for each endpoint of a group. */
export type Controllers<Group extends Record<string, Endpoint>, Caller = Student> = {
  [Name in keyof Group]: Controller<Group[Name], Caller>;
};
