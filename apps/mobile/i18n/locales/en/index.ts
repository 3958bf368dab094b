import { applications } from "./applications";
import { auth } from "./auth";
import { categories } from "./categories";
import { certifications } from "./certifications";
import { chat } from "./chat";
import { common } from "./common";
import { companies } from "./companies";
import { forms } from "./forms";
import { forum } from "./forum";
import { jobs } from "./jobs";
import { legal } from "./legal";
import { moderation } from "./moderation";
import { network } from "./network";
import { news } from "./news";
import { notifications } from "./notifications";
import { onboarding } from "./onboarding";
import { passport } from "./passport";
import { plans } from "./plans";
import { posts } from "./posts";
import { profileImport } from "./profileImport";
import { profiles } from "./profiles";
import { projects } from "./projects";
import { reports } from "./reports";
import { search } from "./search";
import { settings } from "./settings";
import { states } from "./states";
import { system } from "./system";
import { time } from "./time";

export const en = {
  applications,
  auth,
  categories,
  certifications,
  chat,
  common,
  companies,
  forms,
  forum,
  jobs,
  legal,
  moderation,
  network,
  news,
  notifications,
  onboarding,
  passport,
  plans,
  posts,
  profileImport,
  profiles,
  projects,
  reports,
  search,
  settings,
  states,
  system,
  time,
} as const;
