import { plainWords } from "@outlend/shared/rules/spelling";

interface State {
  code: string;
  name: string;
  /** The main zone first. */
  timeZones: [string, ...string[]];
}

export const STATES: State[] = [
  { code: "ACT", name: "Australian Capital Territory", timeZones: ["Australia/Sydney"] },
  {
    code: "NSW",
    name: "New South Wales",
    timeZones: ["Australia/Sydney", "Australia/Broken_Hill", "Australia/Lord_Howe"],
  },
  { code: "NT", name: "Northern Territory", timeZones: ["Australia/Darwin"] },
  { code: "QLD", name: "Queensland", timeZones: ["Australia/Brisbane"] },
  { code: "SA", name: "South Australia", timeZones: ["Australia/Adelaide"] },
  { code: "TAS", name: "Tasmania", timeZones: ["Australia/Hobart"] },
  { code: "VIC", name: "Victoria", timeZones: ["Australia/Melbourne"] },
  { code: "WA", name: "Western Australia", timeZones: ["Australia/Perth", "Australia/Eucla"] },
];

const spelling = (text: string): string => plainWords(text).join("");

const STATES_BY_SPELLING = new Map(
  STATES.flatMap((state) => [state.code, state.name].map((text) => [spelling(text), state])),
);

/** The Australian state or territory written as "NSW", "N.S.W." or "New South Wales". */
export function findState(region: string): State | undefined {
  return STATES_BY_SPELLING.get(spelling(region));
}
