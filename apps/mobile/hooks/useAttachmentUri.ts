import { useEffect, useState } from "react";

import type { Attachment } from "../stores/attachments";
import { usePlatform } from "./usePlatform";

/** Returns a URI that an image component can display, or undefined while it loads. */
export function useAttachmentUri(attachment: Attachment | null | undefined): string | undefined {
  const { attachments } = usePlatform();
  const [urisById, setUrisById] = useState<Record<string, string | null>>({});
  const id = attachment?.id;

  useEffect(() => {
    if (id) {
      void attachments
        .getAttachmentUri(id)
        .then((uri) => setUrisById((previous) => ({ ...previous, [id]: uri })));
    }
  }, [attachments, id]);

  return (id && urisById[id]) ?? undefined;
}
