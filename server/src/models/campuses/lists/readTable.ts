import { plainWords } from "@outlend/shared/rules/spelling";
import { parse, type Options } from "csv-parse/sync";

/** The headings that official lists give each field, the most telling first. */
const HEADINGS = {
  name: ["campus name", "school name", "name", "org name", "institution name", "instnm", "school"],
  kind: ["kind", "type", "school type", "org type"],
  locality: ["locality", "suburb", "town", "town suburb", "city", "add1 city"],
  region: ["state", "stabbr", "state territory", "province", "region"],
  postcode: ["postcode", "postal code", "zip", "zip code"],
  lat: ["lat", "latitude"],
  lng: ["lng", "lon", "long", "longitude", "longitud"],
  timeZone: ["time zone"],
  shortName: ["short name"],
  aliases: ["aliases", "alias", "ialias"],
  prominence: ["prominence"],
  status: ["status"],
};
export type Field = keyof typeof HEADINGS;
export const FIELDS = Object.keys(HEADINGS) as Field[];

/** The operator's own heading for a field. */
export type Headings = Partial<Record<Field, string>>;

export interface TableRow {
  line: number;
  /** Blank for a field that the file lacks. */
  cells: Record<Field, string>;
  /** It runs past the last heading, so its cells may have shifted. */
  overflows: boolean;
}

interface Header {
  delimiter: string;
  line: number;
  cells: string[];
  missing: Field[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_LINES_ABOVE_HEADER = 50;

function readLines(text: string, options: Options): { line: number; cells: string[] }[] {
  const lines: { line: number; cells: string[] }[] = [];
  parse(text.replace(/\r\n?/g, "\n"), {
    relax_column_count: true,
    relax_quotes: true,
    ltrim: options.delimiter !== "\t",
    ...options,
    on_record: (record, { lines: line }) => {
      const cells = record.map((cell) => cell.normalize("NFKC").replace(/\s+/g, " ").trim());
      if (cells.some(Boolean)) lines.push({ line, cells });
      return null;
    },
  });
  return lines;
}

function columnOf(field: Field, cells: string[], own: Headings): number {
  const spelling = (heading: string): string => plainWords(heading).join("");
  const headings = cells.map(spelling);
  const wanted = own[field] === undefined ? HEADINGS[field] : [own[field]];
  return wanted.map((name) => headings.indexOf(spelling(name))).find((at) => at >= 0) ?? -1;
}

/** The line and delimiter that name the most of the needed fields. Titles above it are ignored. */
function findHeader(text: string, needed: Field[], own: Headings): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    readLines(text, { delimiter, to: MAX_LINES_ABOVE_HEADER, skip_records_with_error: true }).map(
      ({ line, cells }) => {
        const missing = needed.filter((field) => columnOf(field, cells, own) < 0);
        return { delimiter, line, cells, missing };
      },
    ),
  );
  const [header] = candidates.sort(
    (a, b) => a.missing.length - b.missing.length || b.cells.length - a.cells.length,
  );
  if (!header) throw new Error("The file is empty.");
  if (header.missing.length > 0) throw new Error(describeMissing(header));
  return header;
}

function describeMissing({ missing, cells, line }: Header): string {
  const flags = missing.map((field) => `--column ${field}=HEADING`).join(" ");
  const orKind = missing.includes("kind") ? ", or give --kind school or --kind university" : "";
  return [
    `Found no column for ${missing.join(", ")}. Line ${line} has: ${cells.join(", ").slice(0, 500)}`,
    `Name it with ${flags}${orKind}.`,
  ].join("\n");
}

/** The rows of a CSV as a spreadsheet saves it, by field. Throws when a needed column is absent. */
export function readTable(text: string, required: Field[], own: Headings): TableRow[] {
  const needed = FIELDS.filter((field) => required.includes(field) || field in own);
  const header = findHeader(text, needed, own);
  const columns = FIELDS.map((field) => [field, columnOf(field, header.cells, own)] as const);

  return readLines(text, { delimiter: header.delimiter })
    .filter(({ line, cells }) => line > header.line && cells.join() !== header.cells.join())
    .map(({ line, cells }) => ({
      line,
      cells: Object.fromEntries(
        columns.map(([field, at]) => [field, cells[at] ?? ""]),
      ) as TableRow["cells"],
      overflows: cells.slice(header.cells.length).some(Boolean),
    }));
}
