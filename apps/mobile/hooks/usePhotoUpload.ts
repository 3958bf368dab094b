import type { MediaPurpose } from "@crewgrid/api-client";

import type { Photo } from "../utils/validation";
import { useMediaUpload } from "./useMediaUpload";

export type PhotoUpload = {
  /** Resolves to the media URLs of `photos`, in order, uploading those that are only picked. */
  uploadPhotos: (photos: Photo[]) => Promise<string[]>;
  uploadPhoto: (photo: Photo | null) => Promise<string | null>;
  progress: number | null;
  cancelUpload: () => void;
};

export function usePhotoUpload(purpose: MediaPurpose): PhotoUpload {
  const { uploadAttachments, progress, cancelUpload } = useMediaUpload(purpose);

  async function uploadPhotos(photos: Photo[]): Promise<string[]> {
    const attachments = photos.filter((photo) => typeof photo !== "string");
    const uploads = attachments.length > 0 ? await uploadAttachments(attachments) : [];
    return photos.flatMap((photo) =>
      typeof photo === "string" ? photo : (uploads[attachments.indexOf(photo)]?.url ?? []),
    );
  }

  async function uploadPhoto(photo: Photo | null): Promise<string | null> {
    const [url] = await uploadPhotos(photo ? [photo] : []);
    return url ?? null;
  }

  return { uploadPhotos, uploadPhoto, progress, cancelUpload };
}
