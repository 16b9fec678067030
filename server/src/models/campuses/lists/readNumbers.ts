import { invalidField } from "../../../refusal";

/** No coordinate reaches a thousand, so a comma can only be a decimal mark. */
export function readDegrees(cell: string, name: string, limit: number): number {
  if (cell === "") throw invalidField(name, `It has no ${name}.`);
  const plain = cell
    .replace(",", ".")
    .replace(/(?<=\d)°$/, "")
    .replace(/^(?:−(.+)|\((.+)\)|(.+)-)$/, "-$1$2$3");
  const degrees = Number(plain);
  if (Math.abs(degrees) <= limit) return Number(degrees.toFixed(6));
  throw invalidField(name, `The ${name} "${cell}" isn't a number from -${limit} to ${limit}.`);
}

/** Undoes what a spreadsheet does to a postcode that it takes for a number: 2,024.0, or 810. */
export function readPostcode(cell: string, timeZone: string): string {
  const asNumber = cell.match(/^(\d{0,2})[ ,.']?(\d{3})(?:[.,]0{1,2})?$/);
  if (!asNumber) return cell;
  const digits = asNumber.slice(1).join("");
  return timeZone.startsWith("Australia/") ? digits.padStart(4, "0") : digits;
}

export function readProminence(cell: string): number {
  const prominence = Number(cell);
  if (Number.isInteger(prominence) && prominence >= 0 && prominence <= 9) return prominence;
  throw invalidField("prominence", `The prominence "${cell}" isn't a whole number from 0 to 9.`);
}
