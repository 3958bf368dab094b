import { formatAge, formatTimeAgo } from "../time";

const now = new Date("2027-06-15T12:00:00");

it.each([
  ["2027-06-15T11:59:30", "now"],
  ["2027-06-15T11:01:00", "59m"],
  ["2027-06-15T10:00:00", "2h"],
  ["2027-06-12T12:00:00", "3d"],
  ["2027-03-01T12:00:00", "1 Mar"],
  ["2026-12-31T12:00:00", "31 Dec 2026"],
])("formatAge shows %s as %s", (timestamp, expected) => {
  expect(formatAge(timestamp, now)).toBe(expected);
});

it("formatAge shows a timestamp ahead of the device clock as now", () => {
  expect(formatAge("2027-06-15T14:00:00", now)).toBe("now");
});

it.each([
  ["2027-06-15T11:00:00", "an hour ago"],
  ["2027-05-16T12:00:00", "30 days ago"],
])("formatTimeAgo shows %s as %s", (timestamp, expected) => {
  expect(formatTimeAgo(timestamp, now)).toBe(expected);
});
