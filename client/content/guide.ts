import { ID_PHOTOS_KEPT_DAYS } from "@outlend/shared/rules/verification";
import type { IconName } from "@/components/bases/Icon";

export interface GuideSection {
  icon: IconName;
  title: string;
  summary: string;
  points: { lead: string; text: string }[];
}

export const GUIDE = {
  meeting: {
    icon: "people-outline",
    title: "Meeting up",
    summary: "Busy places, daylight and a friend",
    points: [
      {
        lead: "Pick somewhere with people around.",
        text: "A library, a front office or a shopping centre has staff and cameras. Never meet at a home or in a car park, and never get into a car.",
      },
      {
        lead: "Tell someone who, where and when.",
        text: "Tap Share meeting details on your booking, then let them know when you're done. Better still, take them with you.",
      },
      {
        lead: "Stick to the plan.",
        text: "If the place changes at the last minute, or someone else turns up, you can say no. Have your own way home.",
      },
    ],
  },
  handover: {
    icon: "swap-horizontal-outline",
    title: "Handover and return",
    summary: "Look first, then use the code",
    points: [
      {
        lead: "Check the outfit together.",
        text: "Look at the zips, seams and hem. Put a photo of any mark in the chat, so there's no argument later.",
      },
      {
        lead: "The code is a receipt.",
        text: "Entering it says the borrower has the outfit. Listers show it in person as they hand over, and never send it in a message.",
      },
      {
        lead: "Late or damaged? Leave the chasing to us.",
        text: "Don't go looking for anyone. Tap Report issue on the booking, and a moderator will sort out the return and the deposit.",
      },
    ],
  },
  chatting: {
    icon: "chatbubble-outline",
    title: "Chatting",
    summary: "Keep it here, and about the outfit",
    points: [
      {
        lead: "Messages here can't be edited or deleted.",
        text: "We keep them for two years, so a moderator can see what was really said. We can't see texts, Snapchat or Instagram.",
      },
      {
        lead: "Nobody needs your details.",
        text: "Your age, surname, address, timetable and phone number have nothing to do with borrowing an outfit.",
      },
      {
        lead: "Know what Photo matched means.",
        text: "Their selfie looked like the photo on an ID. It doesn't prove their age, their school or that the ID is real.",
      },
    ],
  },
  paying: {
    icon: "card-outline",
    title: "Paying",
    summary: "Only ever at checkout",
    points: [
      {
        lead: "Checkout covers everything.",
        text: "You're charged when the lister accepts, and the deposit is only held. There's nothing more to pay when you meet.",
      },
      {
        lead: "Say no to cash, PayID and transfers.",
        text: "Even with a discount. We can't refund money that we never saw, and a lister has no deposit if the outfit doesn't come back.",
      },
    ],
  },
  scams: {
    icon: "eye-outline",
    title: "Spotting scams",
    summary: "Rushing, links and too-good prices",
    points: [
      {
        lead: "Hurry is the giveaway.",
        text: "“Pay now, someone else wants it” is meant to stop you thinking. A real lister can wait for your request.",
      },
      {
        lead: "A screenshot isn't a payment.",
        text: "Trust only what your Bookings tab says. Never send money back to someone who says they overpaid.",
      },
      {
        lead: "We never ask for a password or card in a chat.",
        text: "A message with a link to “verify” or “get paid” isn't from Outlend. If you've already given card details, call your bank now.",
      },
    ],
  },
  photos: {
    icon: "camera-outline",
    title: "Photos and privacy",
    summary: "Show the outfit, not your life",
    points: [
      {
        lead: "Check the background.",
        text: "Leave out faces, uniforms, name tags, house fronts and street signs. We remove the hidden location data from every photo.",
      },
      {
        lead: "You never owe anyone a photo of yourself.",
        text: "Measurements answer any question about fit. If someone keeps asking to see it on you, report them.",
      },
      {
        lead: "Others see only your first name and last initial.",
        text: `Never your age or email. Only moderators can see your selfie and ID, and we delete both ${ID_PHOTOS_KEPT_DAYS} days after the decision.`,
      },
    ],
  },
  trouble: {
    icon: "hand-left-outline",
    title: "If something feels wrong",
    summary: "Leave, tell someone, report it",
    points: [
      {
        lead: "Leave. You don't need a reason.",
        text: "Walk towards staff or a crowd. No outfit or deposit is worth staying for. If you're in danger, call 000.",
      },
      {
        lead: "Report and block.",
        text: "Tap the flag or shield on their item, store or chat. We don't tell them who made a report.",
      },
      {
        lead: "If someone threatens you over a photo, it's not your fault.",
        text: "Don't pay, and don't send more. Stop replying, report them and tell an adult you trust. You can also get help at esafety.gov.au.",
      },
    ],
  },
  parents: {
    icon: "home-outline",
    title: "For parents and carers",
    summary: "What we do, and where you come in",
    points: [
      {
        lead: "Your child may be meeting an adult.",
        text: "Outlend is for school and university students. People give their own age and campus, and we don't run background checks.",
      },
      {
        lead: "What we do for everyone.",
        text: "We refuse meeting places that read as homes, flag contact details in chats and blur chat photos until tapped. A stranger can send only three messages until they get a reply.",
      },
      {
        lead: "What we add under 18.",
        text: "Before each request, your child confirms that you know about it. Reports and flags that involve them go to the top of our moderators' queue.",
      },
      {
        lead: "Where you come in.",
        text: "Ask them to share each meeting's details, and go along if you can. Let them know they won't be in trouble for telling you that something went wrong.",
      },
    ],
  },
} satisfies Record<string, GuideSection>;

export type GuideSectionId = keyof typeof GUIDE;
