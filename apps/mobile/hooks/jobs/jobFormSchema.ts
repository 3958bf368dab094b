import {
  type Job,
  type JobPay,
  type JobRotation,
  zAcceptedCertification,
  zExperienceLevel,
  zJobStatus,
  zJobType,
  zPayPeriod,
  zWorkSite,
} from "@crewgrid/api-client";
import { z } from "zod";

import { t } from "../../i18n";
import { parsePayAmount } from "../../utils/jobs/pay";
import {
  categorySchema,
  countrySchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  optionalDateSchema,
  createOptionalTextSchema,
  createOptionalIntegerSchema,
  createRequiredChoiceSchema,
  createRequiredTextSchema,
} from "../../utils/validation";

export const MAX_REQUIREMENT_COUNT = 20;
export const MAX_ACCEPTED_COUNT = 10;
const MAX_ROTATION_DAYS = 365;

type ErrorName = "rotation" | "minAmount" | "payOrder" | "currency" | "period";

function rejectField(context: z.RefinementCtx, fieldName: string, errorName: ErrorName): never {
  const message = t(`jobs.editor.errors.${errorName}`);
  context.addIssue({ code: "custom", path: [fieldName], message });
  return z.NEVER;
}

const dayCountSchema = createOptionalIntegerSchema(1, MAX_ROTATION_DAYS);

const rotationSchema = z
  .object({ daysOn: dayCountSchema, daysOff: dayCountSchema })
  .transform(({ daysOn, daysOff }, context): JobRotation | null => {
    if (daysOn === null && daysOff === null) return null;
    if (daysOn === null) return rejectField(context, "daysOn", "rotation");
    if (daysOff === null) return rejectField(context, "daysOff", "rotation");
    return { daysOn, daysOff };
  });

const amountMessage = t("jobs.editor.errors.amount");

const amountSchema = z
  .string()
  .trim()
  .transform((text) => (text === "" ? null : parsePayAmount(text)))
  .pipe(z.number(amountMessage).min(1, amountMessage).nullable());

/** No amount is no pay, and the lowest amount alone is a fixed rate. */
export const paySchema = z
  .object({
    minAmount: amountSchema,
    maxAmount: amountSchema,
    currency: z.string().nullable(),
    period: zPayPeriod.nullable(),
  })
  .transform(({ minAmount, maxAmount, currency, period }, context): JobPay | null => {
    if (minAmount === null && maxAmount === null) return null;
    if (minAmount === null) return rejectField(context, "minAmount", "minAmount");
    if (maxAmount !== null && maxAmount < minAmount) {
      return rejectField(context, "maxAmount", "payOrder");
    }
    if (currency === null) return rejectField(context, "currency", "currency");
    if (period === null) return rejectField(context, "period", "period");
    return { minAmount, maxAmount: maxAmount ?? minAmount, currency, period };
  });

/** The form keeps each certification's name, so that a draft shows it without the catalogue. */
const requirementSchema = z
  .object({ accepted: z.array(zAcceptedCertification) })
  .transform(({ accepted }) => ({ acceptedIds: accepted.map(({ id }) => id) }));

export const jobFormSchema = z
  .object({
    title: createRequiredTextSchema(MAX_NAME_LENGTH, t("jobs.editor.errors.title")),
    category: categorySchema,
    type: createRequiredChoiceSchema(zJobType),
    experienceLevel: zExperienceLevel.nullable(),
    description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
    country: countrySchema,
    location: createOptionalTextSchema(MAX_NAME_LENGTH),
    workSite: zWorkSite.nullable(),
    remote: z.boolean(),
    visaSponsorship: z.boolean(),
    rotation: rotationSchema,
    startDate: optionalDateSchema,
    closingDate: optionalDateSchema,
    pay: paySchema,
    requirements: z.array(requirementSchema),
    status: zJobStatus,
  })
  .refine(({ status, description }) => status === "draft" || description !== "", {
    path: ["description"],
    message: t("jobs.editor.errors.description"),
    // By default, zod skips this rule until every other field is valid.
    when: () => true,
  });

export type JobFormValues = z.input<typeof jobFormSchema>;

export type JobFormOutput = z.output<typeof jobFormSchema>;

/** The values of the editor for `job`, or for a new job. */
export function toJobFormValues(job?: Job): JobFormValues {
  const { pay, rotation, certificationMatch } = job ?? {};
  return {
    title: job?.title ?? "",
    category: job?.category ?? null,
    type: job?.type ?? "full-time",
    experienceLevel: job?.experienceLevel ?? null,
    description: job?.description ?? "",
    country: job?.country ?? null,
    location: job?.location ?? "",
    workSite: job?.workSite ?? null,
    remote: job?.remote ?? false,
    visaSponsorship: job?.visaSponsorship ?? false,
    rotation: { daysOn: String(rotation?.daysOn ?? ""), daysOff: String(rotation?.daysOff ?? "") },
    startDate: job?.startDate ?? null,
    closingDate: job?.closingDate ?? null,
    pay: {
      minAmount: String(pay?.minAmount ?? ""),
      maxAmount: pay && pay.maxAmount > pay.minAmount ? String(pay.maxAmount) : "",
      currency: pay?.currency ?? null,
      period: pay?.period ?? null,
    },
    requirements: certificationMatch?.requirements.map(({ accepted }) => ({ accepted })) ?? [],
    status: job?.status ?? "draft",
  };
}
