import { bookingEndpoints, type IssueReport } from "@outlend/shared/contracts/bookings";
import { photoEndpoints } from "@outlend/shared/contracts/photos";
import { useRef } from "react";
import { useApi } from "@/hooks/app/useApi";
import { useBookingChange, type BookingChange } from "./useBookingChange";

type WrittenReport = Omit<IssueReport, "photoIds"> & { photos: string[] };

/** Uploads the photos, then sends the report. A retry skips the photos that are already up. */
export function useReportIssue(id: string): BookingChange<WrittenReport> {
  const api = useApi();
  const uploadIds = useRef(new Map<string, string>());

  async function upload(photo: string): Promise<string> {
    const uploadId =
      uploadIds.current.get(photo) ??
      (await api.call(photoEndpoints.upload, { files: { photo } })).id;
    uploadIds.current.set(photo, uploadId);
    return uploadId;
  }

  return useBookingChange(id, async ({ photos, ...report }: WrittenReport) => {
    const photoIds: string[] = [];
    for (const photo of photos) photoIds.push(await upload(photo));
    return api.call(bookingEndpoints.report, { params: { id }, body: { ...report, photoIds } });
  });
}
