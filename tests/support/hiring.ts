import { readFileSync } from "node:fs";

import {
  type Application,
  type Company,
  confirmPlanOrder,
  createApplication,
  createCompany,
  createJob,
  createPlanOrder,
  type Job,
  type JobContent,
  listJobs,
  type PlanOrder,
} from "@crewgrid/api-client";

import { CV_PATH } from "./fixtureFiles";
import type { TestMember, TestServer } from "./TestServer";

export type Employer = { admin: TestMember; company: Company };

export async function createEmployer(server: TestServer, name = "Nordhav Wind"): Promise<Employer> {
  const admin = await server.createMember({ name: "Katrin Vogel" });
  const { data: company } = await createCompany({ client: admin.client, body: { name } });
  return { admin, company };
}

export async function orderPremium({ admin, company }: Employer): Promise<PlanOrder> {
  const body = {
    termMonths: 1,
    billingName: company.name,
    billingEmail: "accounts@crewgrid.test",
    billingAddress: "14 Harbour Road",
  };
  return (await createPlanOrder({ client: admin.client, path: { id: company.id }, body })).data;
}

export async function createPremiumEmployer(server: TestServer, name?: string): Promise<Employer> {
  const employer = await createEmployer(server, name);
  const { id } = await orderPremium(employer);
  await confirmPlanOrder({ client: (await server.createModerator()).client, path: { id } });
  return employer;
}

export async function publishJob(
  { admin, company }: Employer,
  overrides: Partial<JobContent> = {},
): Promise<Job> {
  const body: JobContent = {
    title: "Wind Turbine Technician",
    category: "renewable_energy",
    country: "DE",
    type: "contract",
    description: "Service and fault finding on 64 turbines.",
    status: "open",
    ...overrides,
  };
  return (await createJob({ client: admin.client, path: { id: company.id }, body })).data;
}

/** Builds the multipart body itself, because under jest the global `FormData` is React Native's. */
async function uploadCv({ client }: TestMember): Promise<string> {
  const body = Buffer.concat([
    Buffer.from(
      '--boundary\r\nContent-Disposition: form-data; name="file"; filename="cv.pdf"\r\n\r\n',
    ),
    readFileSync(CV_PATH),
    Buffer.from("\r\n--boundary--\r\n"),
  ]);
  const headers = { "Content-Type": "multipart/form-data; boundary=boundary" };
  return (await client.instance.post("/media", body, { headers })).data.url;
}

export async function applyForJob(member: TestMember, job: Job): Promise<Application> {
  const body = { cvUrl: await uploadCv(member), coverNote: "I can start in April." };
  return (await createApplication({ client: member.client, path: { id: job.id }, body })).data;
}

/** Returns the link in the mail that announces an application to `email`. */
export async function waitForApplicationLink(server: TestServer, email: string): Promise<URL> {
  const { text } = await server.waitForMail(email, /applied for/);
  return new URL(/\S+\/applications\/\S+/.exec(text)?.[0] ?? text);
}

export async function findOpenJob({ client }: TestMember, title: string): Promise<Job> {
  const { data } = await listJobs({ client, query: { q: title } });
  const job = data.items.find((item) => item.title === title);
  if (!job) throw new Error(`No open job has the title ${title}`);
  return job;
}
