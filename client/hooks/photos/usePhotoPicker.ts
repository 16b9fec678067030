import { obtainPermission } from "@/hooks/app/obtainPermission";
import { useServices } from "@/services/services";
import { showFailure } from "@/stores/snackbar";

interface Shot {
  /** Why the app wants the camera, shown before the phone asks. */
  reason: string;
  facing?: "front" | "back";
}

interface PhotoPicker {
  /** Null when the user backs out or refuses the camera. */
  takePhoto(shot: Shot): Promise<string | null>;
  choosePhotos(limit: number): Promise<string[]>;
}

/** Neither call rejects: a failure is shown, and gives no photo. */
export function usePhotoPicker(): PhotoPicker {
  const { camera } = useServices();
  return {
    async takePhoto({ reason, facing = "back" }) {
      try {
        const allowed = await obtainPermission(camera, "camera", reason);
        return allowed ? await camera.takePhoto(facing) : null;
      } catch {
        showFailure({ message: "The camera didn't open. Try again." });
        return null;
      }
    },
    async choosePhotos(limit) {
      try {
        return await camera.pickFromLibrary(limit);
      } catch {
        showFailure({ message: "We couldn't open that photo. Try another." });
        return [];
      }
    },
  };
}
