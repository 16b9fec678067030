import type { IdentityPhoto } from "@outlend/shared/contracts/verification";
import type { ComponentType } from "react";
import type { IconName } from "@/components/bases/Icon";
import { IdDrawing, SelfieDrawing } from "./Drawings";

interface Guide {
  name: string;
  title: string;
  why: string;
  action: string;
  Drawing: ComponentType;
  tips: { icon: IconName; text: string }[];
  shot: { facing: "front" | "back"; reason: string };
}

const reason = "To verify you, Outlend needs a selfie and a photo of your ID.";

export const GUIDES: Record<IdentityPhoto, Guide> = {
  selfie: {
    name: "selfie",
    title: "First, a quick selfie",
    why: "You'll be meeting in person, so everyone matches a selfie to a photo ID before they request, message or list.",
    action: "Take selfie",
    Drawing: SelfieDrawing,
    tips: [
      { icon: "sunny-outline", text: "Face the light and look straight ahead" },
      { icon: "glasses-outline", text: "No sunglasses, masks or filters" },
      { icon: "person-outline", text: "Just you in the frame" },
    ],
    shot: { facing: "front", reason },
  },
  idPhoto: {
    name: "ID photo",
    title: "Now your photo ID",
    why: "A student card, school ID, learner's permit, licence or passport will do.",
    action: "Photograph ID",
    Drawing: IdDrawing,
    tips: [
      { icon: "scan-outline", text: "Lay it flat and fill the frame" },
      { icon: "flash-off-outline", text: "Keep glare off the portrait" },
      { icon: "eye-off-outline", text: "You can cover your address and ID number" },
    ],
    shot: { facing: "back", reason },
  },
};
