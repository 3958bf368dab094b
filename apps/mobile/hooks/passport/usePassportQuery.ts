import type { Profile } from "@crewgrid/api-client";

import { buildPassportContent } from "../../passport/buildPassportContent";
import type { PassportContent } from "../../passport/PassportContent";
import { getDefaultOptions, type PassportOptions } from "../../passport/passportOptions";
import { renderPassport } from "../../passport/renderPassport";
import type { PrintDocument } from "../../platform/PlatformServices";
import { useOwnProfileQuery } from "../profiles/useOwnProfileQuery";
import { useAccountValue } from "../useAccountValue";
import { useCurrentUser } from "../useCurrentUser";
import { useDocumentFonts } from "./useDocumentFonts";
import { usePassportPhotoQuery } from "./usePassportPhotoQuery";

const NO_CHOSEN_OPTIONS: Partial<PassportOptions> = {};

export type Passport = {
  profile: Profile;
  email: string;
  options: PassportOptions;
  updateOptions: (changes: Partial<PassportOptions>) => void;
  content: PassportContent;
  document: PrintDocument;
  /** While true, `document` lacks the chosen photo and must not be exported. */
  isPhotoLoading: boolean;
  /** The chosen photo is not cached, and the device is offline or the download failed. */
  isPhotoUnavailable: boolean;
};

type ProfileQuery = ReturnType<typeof useOwnProfileQuery>;

type PassportQuery = Pick<ProfileQuery, "error" | "fetchStatus" | "dataUpdatedAt" | "refetch"> & {
  data: Passport | undefined;
};

/** Renders the Passport on the device, from the cached profile and the remembered options. */
export function usePassportQuery(): PassportQuery {
  const { email } = useCurrentUser();
  const { data: profile, error, fetchStatus, dataUpdatedAt, refetch } = useOwnProfileQuery();
  const [chosenOptions, setChosenOptions] = useAccountValue("passportOptions", NO_CHOSEN_OPTIONS);
  const photoPath = (chosenOptions.includesPhoto && profile?.photoUrl) || null;
  const { data: photoUrl = null, isLoading: isPhotoLoading } = usePassportPhotoQuery(photoPath);
  const fonts = useDocumentFonts();

  const queryState = { error, fetchStatus, dataUpdatedAt, refetch };
  if (!profile || !fonts) {
    return { ...queryState, data: undefined };
  }
  const options = { ...getDefaultOptions(profile.country), ...chosenOptions };
  const content = buildPassportContent({ profile, email, photoUrl }, options);
  const passport: Passport = {
    profile,
    email,
    options,
    updateOptions: (changes) => setChosenOptions({ ...chosenOptions, ...changes }),
    content,
    document: renderPassport(content, options, fonts),
    isPhotoLoading,
    isPhotoUnavailable: photoPath !== null && photoUrl === null && !isPhotoLoading,
  };
  return { ...queryState, data: passport };
}
