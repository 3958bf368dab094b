import type { CaseReport } from "@crewgrid/api-client";

/** Reports that have the same snapshot of their target. */
export type SnapshotGroup = [CaseReport, ...CaseReport[]];

export function groupReportsBySnapshot(reports: CaseReport[]): SnapshotGroup[] {
  const groups = new Map<string, SnapshotGroup>();
  for (const report of reports) {
    const key = JSON.stringify([report.snapshotTitle, report.snapshotText, report.snapshotImages]);
    const group = groups.get(key);
    if (group) group.push(report);
    else groups.set(key, [report]);
  }
  return [...groups.values()];
}
