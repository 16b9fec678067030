import type { Request } from "express";
import type { Context } from "../context";
import {
  identifyStudent,
  requireActive,
  requireVerified,
  type Student,
} from "../models/auth/identifyStudent";

/** Says who is calling, or refuses them. */
export type Guard<Caller> = (context: Context, request: Request) => Promise<Caller>;

export function bearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export const anyone: Guard<null> = async () => null;

/** Lets a suspended student through too. Only for reading their own account and bookings. */
export const signedInEvenIfSuspended: Guard<Student> = (context, request) =>
  identifyStudent(context, bearerToken(request));

export const signedIn: Guard<Student> = async (context, request) =>
  requireActive(await signedInEvenIfSuspended(context, request));

export const verified: Guard<Student> = async (context, request) =>
  requireVerified(await signedIn(context, request));

/** Needs no sign-in, but a token that is sent must be a good one. */
export const studentOrVisitor: Guard<Student | null> = async (context, request) =>
  bearerToken(request) ? signedIn(context, request) : null;
