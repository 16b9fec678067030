import { listingEndpoints } from "@outlend/shared/contracts/listings";
import { photoEndpoints } from "@outlend/shared/contracts/photos";
import { memoryServerForEachTest } from "../server/memoryServer";
import { aPhoto } from "../server/photos";
import { aListing } from "../server/stores";

/** An in-memory server that also takes uploads and listings. */
export function listingServerForEachTest() {
  const server = memoryServerForEachTest();
  beforeEach(() => {
    server.on(photoEndpoints.upload, () => aPhoto());
    server.on(listingEndpoints.create, aListing());
    server.on(listingEndpoints.update, aListing());
  });
  return server;
}
