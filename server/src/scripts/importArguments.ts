import { campusKindSchema } from "@outlend/shared/contracts/campuses";
import { parseArgs } from "node:util";
import type { ListOptions } from "../models/campuses/lists/readCampusList";
import { FIELDS, type Field } from "../models/campuses/lists/readTable";

const USAGE = `Usage: npm run campuses:import -- FILE [options]

  --kind school|university  the kind of each row that doesn't tell its own
  --skip-primary            leave out primary schools
  --column FIELD=HEADING    read a field from this column; repeat it for more
  --encoding NAME           such as windows-1252 or utf-16le; utf-8 unless given

Fields: ${FIELDS.join(", ")}`;

export interface ImportArguments extends ListOptions {
  file: string;
  encoding: string;
}

function readColumnFlag(flag: string): [Field, string] {
  const [name = "", ...heading] = flag.split("=");
  const field = FIELDS.find((known) => known.toLowerCase() === name.trim().toLowerCase());
  if (!field || heading.length === 0) throw new Error(`Can't read --column ${flag}.\n\n${USAGE}`);
  return [field, heading.join("=")];
}

export function readImportArguments(args: string[]): ImportArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      kind: { type: "string" },
      "skip-primary": { type: "boolean" },
      column: { type: "string", multiple: true, default: [] },
      encoding: { type: "string", default: "utf-8" },
      help: { type: "boolean" },
    },
  });
  const [file, ...extra] = positionals;
  if (values.help || !file || extra.length > 0) throw new Error(USAGE);

  const kind = campusKindSchema.optional().safeParse(values.kind?.toLowerCase());
  if (!kind.success) throw new Error(`--kind is school or university, not "${values.kind}".`);
  return {
    file,
    encoding: values.encoding,
    kind: kind.data,
    skipPrimary: values["skip-primary"],
    headings: Object.fromEntries(values.column.map(readColumnFlag)),
  };
}
