import {
  createTraining,
  deleteTraining,
  type Training,
  type TrainingContent,
  updateTraining,
} from "@crewgrid/api-client";
import { z } from "zod";

import { MAX_TRAINING_HOURS } from "../../../utils/profileSections";
import {
  MAX_NAME_LENGTH,
  createOptionalIntegerSchema,
  createRequiredTextSchema,
} from "../../../utils/validation";
import { createDateSchema, createTextSchema } from "./entryRules";
import { createRecordStore } from "./entryStores";
import type { SectionDefinition } from "./SectionDefinition";

type Values = Pick<Training, "name" | "provider" | "date"> & { hours: string };

export const trainingSection: SectionDefinition<Training, Values, TrainingContent> = {
  name: "trainings",
  store: createRecordStore<Training, TrainingContent>("trainings", {
    listEntries: (profile) => profile.trainings,
    createRecord: createTraining,
    updateRecord: updateTraining,
    deleteRecord: deleteTraining,
  }),
  getEntryName: ({ name }) => name,
  toFormValues: (entry) => ({
    name: entry?.name ?? "",
    provider: entry?.provider ?? "",
    hours: String(entry?.hours ?? ""),
    date: entry?.date ?? null,
  }),
  createSchema: ({ entry }) =>
    z.object({
      name: createRequiredTextSchema(MAX_NAME_LENGTH),
      provider: createTextSchema(entry?.provider),
      hours: createOptionalIntegerSchema(1, MAX_TRAINING_HOURS),
      date: createDateSchema(entry?.date),
    }),
};
