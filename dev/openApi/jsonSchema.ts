import { bookingSchema } from "@outlend/shared/contracts/bookingViews";
import { campusSchema } from "@outlend/shared/contracts/campuses";
import { errorBodySchema } from "@outlend/shared/contracts/errors";
import {
  colourSchema,
  eventTypeSchema,
  itemSummarySchema,
  sizeSchema,
} from "@outlend/shared/contracts/items";
import { photoSchema } from "@outlend/shared/contracts/photos";
import { accountSchema, publicUserSchema } from "@outlend/shared/contracts/users";
import { z } from "zod";

/** Shapes that many calls share, which the document gives once and refers to. */
const SHARED_SHAPES = {
  Account: accountSchema,
  Booking: bookingSchema,
  Campus: campusSchema,
  Colour: colourSchema,
  Error: errorBodySchema,
  EventType: eventTypeSchema,
  ItemSummary: itemSummarySchema,
  Photo: photoSchema,
  PublicUser: publicUserSchema,
  Size: sizeSchema,
};

const names = z.registry<{ id: string }>();
for (const [id, schema] of Object.entries(SHARED_SHAPES)) names.add(schema, { id });

function convert(schema: z.ZodType, io: "input" | "output"): { $defs?: object } {
  const converted = z.toJSONSchema(schema, {
    io,
    metadata: names,
    unrepresentable: "any",
    override({ jsonSchema }) {
      // A format says the same as its long pattern, and answers may gain fields.
      if (jsonSchema.format) delete jsonSchema.pattern;
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
    },
  });
  delete converted.$schema;
  return JSON.parse(JSON.stringify(converted).replaceAll("#/$defs/", "#/components/schemas/"));
}

export function jsonSchema(schema: z.ZodType, io: "input" | "output"): object {
  const { $defs, ...own } = convert(schema, io);
  return own;
}

export const sharedShapes = convert(z.object(SHARED_SHAPES), "output").$defs;
