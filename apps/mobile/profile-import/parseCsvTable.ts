import Papa from "papaparse";

const DELIMITERS = [",", ";", "\t", "|"];

/** The last row in which the header is searched for. A title, notes or empty rows may precede it. */
const MAX_HEADER_ROW_NUMBER = 20;

/** Matches a row that is empty, or only a separator such as "-----". */
const BLANK_ROW_PATTERN = /^[\s\-=_*`]*$/;

export type CsvRow = {
  /** The number that a spreadsheet shows: a cell that spans lines is still one row. */
  rowNumber: number;
  cells: string[];
  error?: "unclosedQuote" | "extraCells";
};

/** `columns` holds the header's cells, after `normalizeColumnName`. */
type CsvTable = { columns: string[]; rows: CsvRow[] };

type Candidate = CsvTable & { knownColumnCount: number; errorCount: number };

/** "Company Name", "COMPANY NAME" and "company_name" are the same column. */
export function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, "");
}

function parseRows(text: string, delimiter: string): CsvRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  const malformedRowIndexes = new Set(errors.map(({ row }) => row));
  return data.map((cells, index) => ({
    rowNumber: index + 1,
    cells: cells.map((cell) => cell.trim()),
    error: malformedRowIndexes.has(index) ? "unclosedQuote" : undefined,
  }));
}

function markExtraCells(row: CsvRow, columnCount: number): CsvRow {
  const hasExtraCells = row.cells.slice(columnCount).some(Boolean);
  return hasExtraCells && !row.error ? { ...row, error: "extraCells" } : row;
}

function parseCandidate(text: string, delimiter: string, knownColumns: Set<string>): Candidate {
  const allRows = parseRows(text, delimiter);
  const knownColumnCounts = allRows.slice(0, MAX_HEADER_ROW_NUMBER).map(({ cells }) => {
    return cells.filter((cell) => knownColumns.has(normalizeColumnName(cell))).length;
  });
  const knownColumnCount = Math.max(0, ...knownColumnCounts);
  const headerIndex = knownColumnCounts.indexOf(knownColumnCount);
  const headerCells = allRows[headerIndex]?.cells ?? [];
  const rows = allRows
    .slice(headerIndex + 1)
    .filter(({ cells }) => !BLANK_ROW_PATTERN.test(cells.join("")))
    .filter(({ cells }) => cells.join() !== headerCells.join())
    .map((row) => markExtraCells(row, headerCells.length));
  const errorCount = rows.filter(({ error }) => error).length;
  return { columns: headerCells.map(normalizeColumnName), rows, knownColumnCount, errorCount };
}

/**
 * Finds the delimiter and the header row that give the most of `knownColumnNames`, and returns null
 * if there is none. Papa Parse's own guess is misled by a title row and by a one-column file.
 */
export function parseCsvTable(text: string, knownColumnNames: string[]): CsvTable | null {
  const knownColumns = new Set(knownColumnNames.map(normalizeColumnName));
  const normalizedText = text.replace(/\r\n?/g, "\n");
  const [bestCandidate] = DELIMITERS.map((delimiter) =>
    parseCandidate(normalizedText, delimiter, knownColumns),
  ).sort(
    (first, second) =>
      second.knownColumnCount - first.knownColumnCount || first.errorCount - second.errorCount,
  );
  return bestCandidate?.knownColumnCount ? bestCandidate : null;
}
