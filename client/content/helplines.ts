export interface Helpline {
  name: string;
  number: string;
  detail: string;
}

export const EMERGENCY: Helpline = {
  name: "Emergency",
  number: "000",
  detail: "If anyone is in danger right now",
};

export const KIDS_HELPLINE: Helpline = {
  name: "Kids Helpline",
  number: "1800 55 1800",
  detail: "Free, any time, for ages 5 to 25",
};

export const MORE_HELPLINES: Helpline[] = [
  { name: "Police", number: "131 444", detail: "For a crime that isn't urgent" },
  { name: "Lifeline", number: "13 11 14", detail: "Crisis support, any time" },
  { name: "1800RESPECT", number: "1800 737 732", detail: "Sexual assault and violence support" },
];
