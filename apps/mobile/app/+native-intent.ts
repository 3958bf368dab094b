import { isValidLink } from "../utils/deepLinks";

/** expo-router passes every link that opens the phone app through this function. */
export function redirectSystemPath({ path }: { path: string }): string {
  return isValidLink(path) ? path : "/not-found";
}
