import {
  uploadMedia,
  type Upload,
  type MediaPurpose,
  type UploadMediaData,
} from "@crewgrid/api-client";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { FILE_TRANSFER_TIMEOUT_MS } from "../api/createApiClient";
import { UserFacingError } from "../api/errors";
import type { Attachment } from "../stores/attachments";
import { useApiClient } from "./useApiClient";
import { usePlatform } from "./usePlatform";

/** Calling an upload function again is the retry: it skips the files that are already uploaded. */
export type MediaUpload = {
  uploadAttachment: (attachment: Attachment) => Promise<Upload>;
  uploadAttachments: (attachments: Attachment[]) => Promise<Upload[]>;
  /** From 0 to 1 over all files of the call, or null when no upload is running. */
  progress: number | null;
  /** Rejects the running call with axios's `CanceledError`, which shows no toast. */
  cancelUpload: () => void;
};

export function useMediaUpload(purpose: MediaPurpose): MediaUpload {
  const { t } = useTranslation();
  const client = useApiClient();
  const platform = usePlatform();
  const [progress, setProgress] = useState<number | null>(null);
  const uploadsByAttachmentId = useRef(new Map<string, Upload>());
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function sendFile(
    attachment: Attachment,
    signal: AbortSignal,
    reportProgress: (fraction: number) => void,
  ): Promise<Upload> {
    const uri = await platform.attachments.getAttachmentUri(attachment.id);
    if (!uri) {
      throw new UserFacingError(t("system.errors.missingAttachment", { name: attachment.name }));
    }
    const formData = await platform.files.createFormData({ ...attachment, uri });
    formData.append("purpose", purpose);

    const { data: upload } = await uploadMedia({
      client,
      signal,
      // The generated serializer would convert React Native's file part to JSON.
      body: formData as unknown as UploadMediaData["body"],
      bodySerializer: () => formData,
      headers: { "Content-Type": "multipart/form-data", "Idempotency-Key": attachment.id },
      timeout: FILE_TRANSFER_TIMEOUT_MS,
      onUploadProgress: (event) => reportProgress(event.progress ?? 0),
    });
    uploadsByAttachmentId.current.set(attachment.id, upload);
    return upload;
  }

  // Files go one at a time, so that a lost connection discards the progress of only one.
  async function sendFiles(attachments: Attachment[], signal: AbortSignal): Promise<Upload[]> {
    const uploads: Upload[] = [];
    for (const [index, attachment] of attachments.entries()) {
      const reportProgress = (fraction: number): void =>
        setProgress((index + fraction) / attachments.length);
      const earlierUpload = uploadsByAttachmentId.current.get(attachment.id);
      uploads.push(earlierUpload ?? (await sendFile(attachment, signal, reportProgress)));
    }
    return uploads;
  }

  function uploadAttachments(attachments: Attachment[]): Promise<Upload[]> {
    abortController.current = new AbortController();
    setProgress(attachments.length > 0 ? 0 : null);
    return sendFiles(attachments, abortController.current.signal).finally(() => setProgress(null));
  }

  async function uploadAttachment(attachment: Attachment): Promise<Upload> {
    const [upload] = await uploadAttachments([attachment]);
    return upload as Upload;
  }

  return {
    uploadAttachment,
    uploadAttachments,
    progress,
    cancelUpload: () => abortController.current?.abort(),
  };
}
