import type { PlatformServices } from "../platform/PlatformServices";
import { useAppContext } from "./useAppContext";

export function usePlatform(): PlatformServices {
  return useAppContext().services;
}
