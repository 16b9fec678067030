import { accountEndpoints } from "@outlend/shared/contracts/users";
import { verificationEndpoints } from "@outlend/shared/contracts/verification";
import { anAccount } from "../server/accounts";
import { aVerification } from "../server/verification";
import { pressButton } from "../support/forms";

export function setStatus(server, status, details = {}) {
  server.on(accountEndpoints.get, anAccount({ verification: status }));
  server.on(verificationEndpoints.get, aVerification({ status, ...details }));
}

export async function takeBothPhotos() {
  await pressButton("Take selfie");
  await pressButton("Photograph ID");
}

export async function submitPhotos() {
  await takeBothPhotos();
  await pressButton("Submit");
}
