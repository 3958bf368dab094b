import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";

import { calculateExpiryDate } from "../../utils/certificationCatalogue";
import { isEndBeforeStart } from "../../utils/partialDate";
import type { CertificationForm } from "../profiles/sections/certificationSection";

/** Fills the expiry date from the issue date, unless the member has chosen a possible one. */
export function useExpiryPrefill(
  { control, getValues, setValue }: CertificationForm,
  validityMonths: number | null | undefined,
): void {
  const issueDate = useWatch({ control, name: "issueDate" });
  const usualExpiry =
    issueDate && validityMonths ? calculateExpiryDate(issueDate, validityMonths) : null;
  const previousUsualExpiry = useRef(usualExpiry);

  useEffect(() => {
    if (usualExpiry === null || usualExpiry === previousUsualExpiry.current) return;
    const expiryDate = getValues("expiryDate");
    const isChosen = expiryDate !== null && expiryDate !== previousUsualExpiry.current;
    if (!isChosen || isEndBeforeStart(issueDate, expiryDate)) {
      setValue("expiryDate", usualExpiry, { shouldDirty: true, shouldValidate: true });
    }
    previousUsualExpiry.current = usualExpiry;
  }, [usualExpiry, issueDate, getValues, setValue]);
}
