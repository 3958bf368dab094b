import { isValidLink } from "../deepLinks";

it.each([
  "/",
  "crewgrid:///",
  "crewgrid://jobs/0194f3a2-7b1c-7def-8a90-123456789abc",
  "crewgrid://auth/magic?token=a-b_c",
  "https://app.example.com/forum/threads/0194f3a2-7b1c-7def-8a90-123456789abc",
  "exp://192.168.1.20:8081/--/messages",
])("accepts %s", (link) => {
  expect(isValidLink(link)).toBe(true);
});

it.each([
  "javascript:alert(1)",
  "file:///private/notes",
  "//example.com/jobs",
  "crewgrid://posts/../me",
  "crewgrid://posts/%2e%2e%2fme",
  "crewgrid://posts/%E0%A4%A",
])("refuses %s", (link) => {
  expect(isValidLink(link)).toBe(false);
});

it("refuses a link of more than 2,048 characters", () => {
  expect(isValidLink(`/search?q=${"a".repeat(2_048)}`)).toBe(false);
});
