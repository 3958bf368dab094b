import { UserFacingError } from "../api/errors";
import { t } from "../i18n";
import { LINKEDIN_FILES, type LinkedInFile } from "./linkedInFiles";
import { type CsvRow, normalizeColumnName, parseCsvTable } from "./parseCsvTable";
import type { ImportProblem, SourceItem } from "./sourceContent";

const KNOWN_COLUMN_NAMES = LINKEDIN_FILES.flatMap(({ columnNames }) => columnNames);

function countColumns(columns: string[], columnName: string): number {
  return columns.filter((column) => column === normalizeColumnName(columnName)).length;
}

/** The header decides. Skills.csv has only a "Name" column, so there the file name does. */
function identifyFile(fileName: string, columns: string[]): LinkedInFile {
  const file =
    LINKEDIN_FILES.find(
      ({ columnNames: [first, second] }) =>
        second && countColumns(columns, first) > 0 && countColumns(columns, second) > 0,
    ) ??
    LINKEDIN_FILES.find(({ baseName }) => fileName.toLowerCase().includes(baseName.toLowerCase()));
  if (!file) {
    throw new UserFacingError(t("profileImport.problems.unknownCsv"));
  }
  return file;
}

function requireUsableColumns({ columnNames }: LinkedInFile, columns: string[]): void {
  if (countColumns(columns, columnNames[0]) === 0) {
    throw new UserFacingError(t("profileImport.problems.missingColumn", { name: columnNames[0] }));
  }
  const repeatedName = columnNames.find((name) => countColumns(columns, name) > 1);
  if (repeatedName) {
    throw new UserFacingError(t("profileImport.problems.repeatedColumn", { name: repeatedName }));
  }
}

/** Reads one of LinkedIn's CSV files, as exported or as a spreadsheet saved it again. */
export function readLinkedInCsv(fileName: string, text: string): SourceItem[] {
  const table = parseCsvTable(text, KNOWN_COLUMN_NAMES);
  if (!table) {
    throw new UserFacingError(t("profileImport.problems.noHeader"));
  }
  const { columns, rows } = table;
  const file = identifyFile(fileName, columns);
  requireUsableColumns(file, columns);

  function readRow({ rowNumber, cells, error }: CsvRow): SourceItem[] {
    const location = t("profileImport.locations.row", { fileName, rowNumber });
    if (error) {
      return [{ location, reason: t(`profileImport.problems.${error}`) }];
    }
    const records = file.mapRow((name) => cells[columns.indexOf(normalizeColumnName(name))] ?? "");
    return [records].flat().map((record) => ({ ...record, location }));
  }

  // Without this notice, a renamed "Finished On" column would silently make every job current.
  const columnProblems: ImportProblem[] = file.columnNames
    .filter((name) => countColumns(columns, name) === 0)
    .map((name) => ({
      location: fileName,
      reason: t("profileImport.problems.missingOptionalColumn", { name }),
    }));
  return [...columnProblems, ...rows.flatMap(readRow)];
}
