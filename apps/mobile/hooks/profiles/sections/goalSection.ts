import { type Client, type Profile, updateProfile } from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../../../i18n";
import { MAX_CAREER_GOALS_LENGTH, NEW_ENTRY_ID } from "../../../utils/profileSections";
import { createRequiredTextSchema } from "../../../utils/validation";
import type { SectionDefinition } from "./SectionDefinition";

async function saveCareerGoals(careerGoals: string, client: Client): Promise<Profile> {
  const { data } = await updateProfile({ client, body: { careerGoals } });
  return data;
}

/** The section has at most one entry, so every entry id refers to it. */
export const goalSection: SectionDefinition<string, { careerGoals: string }, string> = {
  name: "goals",
  store: {
    findEntry: (profile) => profile.careerGoals || undefined,
    getEntryKey: () => NEW_ENTRY_ID,
    saveEntry: (careerGoals, _target, { client }) => saveCareerGoals(careerGoals, client),
    deleteEntry: (_entry, _profile, client) => saveCareerGoals("", client),
  },
  getEntryName: () => t("profiles.sections.goals.title"),
  toFormValues: (careerGoals = "") => ({ careerGoals }),
  createSchema: () =>
    z
      .object({ careerGoals: createRequiredTextSchema(MAX_CAREER_GOALS_LENGTH) })
      .transform(({ careerGoals }) => careerGoals),
};
