import type { Upload } from "@crewgrid/api-client";
import { useMutation } from "@tanstack/react-query";
import { isCancel } from "axios";

import type { Attachment } from "../../stores/attachments";
import { countCodePoints } from "../../utils/text";
import type { StoredState } from "../useAccountValue";
import { useDraft } from "../useDraft";
import { useHaptics } from "../useHaptics";
import { type MediaUpload, useMediaUpload } from "../useMediaUpload";
import { useChatSocket } from "./useChatSocket";
import { useOutbox } from "./useOutbox";

export const MAX_MESSAGE_LENGTH = 4_000;

export type MessageComposerState = {
  text: string;
  setText: (text: string) => void;
  photo: Attachment | null;
  setPhoto: (photo: Attachment | null) => void;
  upload: MediaUpload;
  isUploading: boolean;
  hasUploadFailed: boolean;
  isTooLong: boolean;
  canSubmit: boolean;
  submit: () => void;
};

export function useMessageDraft(conversationId: string): StoredState<string> {
  return useDraft(`chat:${conversationId}:text`, "");
}

/** A photo stays in the draft until it is uploaded, so pressing Send again retries the upload. */
export function useMessageComposer(conversationId: string): MessageComposerState {
  const isConnected = useChatSocket() !== null;
  const { sendMessage } = useOutbox(conversationId);
  const { playImpact } = useHaptics();
  const upload = useMediaUpload("chat_image");
  const [text, setText] = useMessageDraft(conversationId);
  const [photo, setPhoto] = useDraft<Attachment | null>(`chat:${conversationId}:photo`, null);
  const trimmedText = text.trim();

  function sendDraft(image?: Upload): void {
    sendMessage({ text: trimmedText, image });
    setText("");
    setPhoto(null);
    playImpact();
  }

  const photoUpload = useMutation({
    mutationFn: (attachment: Attachment) => upload.uploadAttachment(attachment),
    onSuccess: (image) => sendDraft(image),
  });

  const isTooLong = countCodePoints(trimmedText) > MAX_MESSAGE_LENGTH;
  const canSubmit =
    isConnected && !photoUpload.isPending && (trimmedText !== "" || photo !== null) && !isTooLong;

  function submit(): void {
    if (!canSubmit) return;
    if (photo) photoUpload.mutate(photo);
    else sendDraft();
  }

  return {
    text,
    setText,
    photo,
    setPhoto,
    upload,
    isUploading: photoUpload.isPending,
    hasUploadFailed:
      photoUpload.isError && !isCancel(photoUpload.error) && photoUpload.variables.id === photo?.id,
    isTooLong,
    canSubmit,
    submit,
  };
}
