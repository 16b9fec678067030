import { campusDetailsSchema } from "@outlend/shared/contracts/campuses";
import { z } from "zod";

const pointSchema = campusDetailsSchema.pick({ lat: true, lng: true });

/** Two numbers as a map copies them, such as "-33.9173, 151.2313", with or without brackets. */
const POINT = /^\(?\s*(-?\d+(?:\.\d+)?)[,\s]+(-?\d+(?:\.\d+)?)\s*\)?$/;

export const typedPoint = z
  .string()
  .transform((text) => {
    const [, lat, lng] = text.trim().replaceAll("−", "-").match(POINT) ?? [];
    return { lat: Number(lat), lng: Number(lng) };
  })
  .refine(
    (point) => pointSchema.safeParse(point).success,
    "Enter the latitude, then the longitude, like -33.9173, 151.2313.",
  );

const typedAliases = z
  .string()
  .transform((text) => text.split("\n").filter((line) => line.trim()))
  .superRefine((aliases, context) => {
    const [problem] = campusDetailsSchema.shape.aliases.safeParse(aliases).error?.issues ?? [];
    if (problem) context.addIssue(problem.message);
  });

export const campusFormSchema = campusDetailsSchema
  .omit({ lat: true, lng: true })
  .extend({ point: typedPoint, aliases: typedAliases })
  .transform(({ point, ...details }) => ({ ...details, ...point }));
