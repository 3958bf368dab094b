import { scrubCrashReport } from "../scrubCrashReport";

it.each([
  ["a query string", "wss://api.test/ws?token=secret closed", "wss://api.test/ws closed"],
  ["an email address", "No account for ana@example.com", "No account for [email]"],
  ["an access token", "Bearer eyJhbGci.eyJzdWIi.c2lnbmF0dXJl", "Bearer [token]"],
])("removes %s from an exception's message", (_description, value, expectedValue) => {
  const report = scrubCrashReport({ type: undefined, exception: { values: [{ value }] } });

  expect(report.exception?.values).toEqual([{ value: expectedValue }]);
});

it("removes the user, the request, extra data and breadcrumbs", () => {
  const report = scrubCrashReport({
    type: undefined,
    release: "1.0.0",
    user: { email: "ana@example.com" },
    request: { url: "https://app.test/auth/magic?token=secret" },
    extra: { password: "secret" },
    breadcrumbs: [{ message: "A private message" }],
  });

  expect(report).toEqual({ release: "1.0.0" });
});
