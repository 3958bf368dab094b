import type { Upload } from "@crewgrid/api-client";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { isCancel } from "axios";

import { getApiError, getErrorMessage, isTransientError, UserFacingError } from "../../api/errors";
import { t } from "../../i18n";
import type { LocalFile } from "../../platform/PlatformServices";
import { type Attachment, createAttachment } from "../../stores/attachments";
import { BYTES_PER_MEGABYTE, formatFileSize } from "../../utils/fileSize";
import { useAccountValue } from "../useAccountValue";
import { useMediaUpload } from "../useMediaUpload";
import { usePlatform } from "../usePlatform";
import { useInsertSavedCv, useRemoveCvMutation } from "./savedCvQueries";

export const MAX_CV_MEGABYTES = 5;

const MUTATION_KEY = ["uploadCv"];

type CvSource = {
  /** Picks or renders the PDF. Resolves to undefined if the member cancels the picker. */
  getFile: () => Promise<LocalFile | undefined>;
  isPassport: boolean;
};

type PreparedCv = { attachment: Attachment; isPassport: boolean };

type CvUpload = {
  startUpload: (source: CvSource) => void;
  isRenderingPassport: boolean;
  /** From 0 to 1, or null when nothing is being sent. */
  progress: number | null;
  cancelUpload: () => void;
  errorMessage: string | null;
  /** Null unless the same file may succeed on another attempt. */
  retryUpload: (() => void) | null;
};

/** A file that the server would refuse for its size is not sent over a slow link first. */
function requireSizeWithinLimit({ name, byteSize }: LocalFile): void {
  if (byteSize > MAX_CV_MEGABYTES * BYTES_PER_MEGABYTE) {
    const values = { name, size: formatFileSize(byteSize), limit: MAX_CV_MEGABYTES };
    throw new UserFacingError(t("passport.cv.tooLarge", values));
  }
}

function describeError(error: Error | null): string | null {
  if (!error || isCancel(error)) return null;
  return getApiError(error)?.details?.fields?.file ?? getErrorMessage(error);
}

/** True while a CV is being picked, rendered or sent, when its form must not be submitted. */
export function useIsCvUploading(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** Adds a PDF to the member's saved CVs. */
export function useCvUpload(onUploaded: (cv: Upload) => void): CvUpload {
  const { attachments } = usePlatform();
  const { uploadAttachment, progress, cancelUpload } = useMediaUpload("cv");
  const insertSavedCv = useInsertSavedCv();
  const { mutateAsync: removeCv } = useRemoveCvMutation({ isErrorHandled: true });
  const [passportCvId, setPassportCvId] = useAccountValue<string | null>("passportCvId", null);

  // Each rendering is a different file, so without this, ten applications would fill the list.
  async function replaceSavedPassport(cv: Upload): Promise<void> {
    setPassportCvId(cv.id);
    if (passportCvId) {
      // A failure leaves the earlier copy in the list, where the member can remove it.
      await removeCv(passportCvId).catch(() => undefined);
    }
  }

  const uploadMutation = useMutation({
    mutationKey: MUTATION_KEY,
    meta: { isErrorHandled: true },
    mutationFn: ({ attachment }: PreparedCv) => uploadAttachment(attachment),
    async onSuccess(cv, { isPassport }) {
      if (isPassport) await replaceSavedPassport(cv);
      insertSavedCv(cv);
      onUploaded(cv);
    },
  });

  const prepareMutation = useMutation({
    mutationKey: MUTATION_KEY,
    meta: { isErrorHandled: true },
    onMutate: () => uploadMutation.reset(),
    async mutationFn({ getFile, isPassport }: CvSource) {
      const file = await getFile();
      if (!file) return;
      requireSizeWithinLimit(file);
      uploadMutation.mutate({ attachment: await createAttachment(attachments, file), isPassport });
    },
  });

  const failedCv = isTransientError(uploadMutation.error) ? uploadMutation.variables : undefined;
  return {
    startUpload: prepareMutation.mutate,
    isRenderingPassport: prepareMutation.isPending && prepareMutation.variables.isPassport,
    progress,
    cancelUpload,
    errorMessage: describeError(prepareMutation.error ?? uploadMutation.error),
    retryUpload: failedCv ? () => uploadMutation.mutate(failedCv) : null,
  };
}
