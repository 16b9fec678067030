import { ID_PHOTOS_KEPT_DAYS } from "@outlend/shared/rules/verification";
import type { GuideSectionId } from "./guide";

export interface Tip {
  title: string;
  message: string;
  /** The part of the guide that it opens. */
  section: GuideSectionId;
}

export interface Reader {
  role?: "borrower" | "lister";
  under18?: boolean;
}

/** A moment's usual tip, then any for particular readers. The last that fits is shown. */
type Choices = [Tip, ...(Tip & { reader: Reader })[]];

/** Checkout isn't here: its reminder is the checklist that must be ticked. */
const TIPS = {
  signUp: [
    {
      title: "Your details stay private",
      message: "Others see your first name and last initial. Never your age or email.",
      section: "photos",
    },
  ],
  verify: [
    {
      title: "Other students never see these photos",
      message: `Only moderators can, and we delete them ${ID_PHOTOS_KEPT_DAYS} days after the decision.`,
      section: "photos",
    },
  ],
  item: [
    {
      title: "Pay and chat in Outlend",
      message: "That keeps a record if anything goes wrong.",
      section: "paying",
    },
    {
      reader: { under18: true },
      title: "Found the one? Show a parent first",
      message: "Then pay and chat in Outlend, so there's a record.",
      section: "parents",
    },
  ],
  firstMessage: [
    {
      title: "Keep it in the app",
      message: "Messages are kept, so we can help if anything goes wrong.",
      section: "chatting",
    },
    {
      reader: { under18: true },
      title: "Keep it in the app",
      message:
        "Nobody here needs your age, your socials or a photo of you. Report anyone who asks.",
      section: "chatting",
    },
  ],
  photographing: [
    {
      title: "Show the outfit, not you",
      message: "Keep faces, school uniforms and house fronts out of the shot.",
      section: "photos",
    },
  ],
  accepting: [
    {
      title: "Happy with the meeting place?",
      message: "Only accept if it's public and easy for you to get to. It's fine to decline.",
      section: "meeting",
    },
    {
      reader: { under18: true },
      title: "Check with a parent or guardian",
      message: "Show them who you'd meet and where before you accept. It's fine to decline.",
      section: "meeting",
    },
    {
      reader: { role: "borrower" },
      title: "Wait for the yes",
      message: "Don't meet, or pay any other way, before your request is accepted.",
      section: "paying",
    },
  ],
  handover: [
    {
      title: "Inspect it, then enter the code",
      message: "Get the code in person once you've checked the outfit. Never in chat.",
      section: "handover",
    },
    {
      reader: { under18: true },
      title: "Take someone with you",
      message: "Inspect the outfit first, then get the code in person. Never in chat.",
      section: "handover",
    },
    {
      reader: { role: "lister" },
      title: "Show the code in person",
      message: "Inspect the outfit together first. Never send the code in chat.",
      section: "handover",
    },
    {
      reader: { role: "lister", under18: true },
      title: "Take someone with you",
      message: "Inspect the outfit together, then show the code. Never send it in chat.",
      section: "handover",
    },
  ],
  return: [
    {
      title: "Return it somewhere public",
      message: "Go in daylight, and ask the lister to confirm while you're there.",
      section: "handover",
    },
    {
      reader: { under18: true },
      title: "Take someone to the return too",
      message: "Meet in public, and ask the lister to confirm while you're there.",
      section: "handover",
    },
    {
      reader: { role: "lister" },
      title: "Check it before you confirm",
      message: "Meet in public, and confirm only once the outfit is in your hands.",
      section: "handover",
    },
    {
      reader: { role: "lister", under18: true },
      title: "Take someone to the return too",
      message: "Meet in public, and confirm only once the outfit is in your hands.",
      section: "handover",
    },
  ],
  overdue: [
    {
      title: "Late is no reason to take risks",
      message: "Agree a new time in chat. Still in public, still in daylight.",
      section: "meeting",
    },
    {
      reader: { under18: true },
      title: "Running late? Tell a parent",
      message: "Agree a new time in chat. Don't let anyone rush you out alone or at night.",
      section: "meeting",
    },
    {
      reader: { role: "lister" },
      title: "Don't chase it yourself",
      message: "Message them here, or report the issue and we'll step in. Never go to their home.",
      section: "handover",
    },
  ],
} satisfies Record<string, Choices>;

export type Moment = keyof typeof TIPS;

export function tipFor(moment: Moment, { role, under18 }: Reader = {}): Tip {
  const [usual, ...particular]: Choices = TIPS[moment];
  const fitting = particular.filter(
    ({ reader }) => (!reader.role || reader.role === role) && (!reader.under18 || under18),
  );
  return fitting.at(-1) ?? usual;
}

const BROWSE_TIPS: Tip[] = [
  {
    title: "Meet where people are",
    message: "Library, quad or shopping centre.",
    section: "meeting",
  },
  { title: "Pay only at checkout", message: "No cash, PayID or transfers.", section: "paying" },
  { title: "Keep the chat here", message: "No one needs your number.", section: "chatting" },
  { title: "Being rushed? Slow down", message: "Hurry is how most scams work.", section: "scams" },
  { title: "Trust your gut", message: "You can always leave or block.", section: "trouble" },
];
const UNDER_18_BROWSE_TIP: Tip = {
  title: "Bring a parent in",
  message: "Tell them before you meet anyone.",
  section: "parents",
};

/** What the Browse banner rotates through. */
export function browseTips({ under18 }: Reader): Tip[] {
  return under18 ? [UNDER_18_BROWSE_TIP, ...BROWSE_TIPS] : BROWSE_TIPS;
}
