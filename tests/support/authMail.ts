import { randomUUID } from "node:crypto";

import type { TestServer } from "./TestServer";

const SUBJECT_PATTERNS = {
  signIn: /sign.in/i,
  resetPassword: /password/i,
  confirmEmail: /confirm/i,
  changeEmail: /new email/i,
  deleteAccount: /delete/i,
};

function extractText(text: string, pattern: RegExp): string {
  const match = pattern.exec(text);
  if (!match) throw new Error(`The mail does not match ${pattern}: ${text}`);
  return match[0];
}

export function createEmailAddress(): string {
  return `${randomUUID()}@crewgrid.test`;
}

export async function waitForCode(
  server: TestServer,
  email: string,
  purpose: keyof typeof SUBJECT_PATTERNS,
): Promise<string> {
  const { text } = await server.waitForMail(email, SUBJECT_PATTERNS[purpose]);
  return extractText(text, /(?<=\s)[A-Z0-9]{8}\b/);
}

/** Returns the path and query string of the newest sign-in link. */
export async function waitForMagicLink(server: TestServer, email: string): Promise<string> {
  const { text } = await server.waitForMail(email, SUBJECT_PATTERNS.signIn);
  return extractText(text, /\/auth\/magic\?token=[\w-]+/);
}
