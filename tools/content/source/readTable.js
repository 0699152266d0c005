import path from 'node:path';
import { LIMITS } from '../../../src/api/limits';
import { InputError } from '../diagnostics';
import { isNearlyEqual, toKeyword } from '../utils/text';
import { cleanLine } from './cellParsers';
import { findHeader } from './findHeader';
import { readGrid } from './readGrid';
import { findSourceFile } from './sourceFiles';
import { TableRow } from './TableRow';

const TABLE_EXTENSIONS = ['.csv', '.xlsx', '.tsv'];

const TOTAL_LABELS = ['total', 'totals', 'sum', 'suma', 'razem'];

const hasContent = cell => cleanLine(cell) !== '';

function assertValidHeader({ cells, columnIndexes, missingColumns }) {
  if (missingColumns.length > 0) {
    const names = missingColumns.map(columns => columns.map(name => `"${name}"`).join(' or '));
    throw new InputError(
      `Missing column ${names.join(', ')}. The table needs a header row that names its columns, ` +
        'separated by commas, semicolons or tabs.',
    );
  }
  const keywords = cells.map(toKeyword);
  for (const index of columnIndexes.values()) {
    if (keywords.lastIndexOf(keywords[index]) !== index) {
      throw new InputError(`Column "${cells[index]}" appears twice. Rename or delete one.`);
    }
  }
}

function warnAboutMisspelledColumns(header, table, file, diagnostics) {
  const usedIndexes = [...header.columnIndexes.values()];
  const unusedCells = header.cells.filter((_cell, index) => !usedIndexes.includes(index));
  const absentColumns = Object.keys(table.columns).filter(name => !header.columnIndexes.has(name));
  for (const cell of unusedCells) {
    const similarColumn = absentColumns.find(column => isNearlyEqual(column, cell));
    if (similarColumn) {
      const message = `The column is ignored. Rename it if it means "${similarColumn}".`;
      diagnostics.addWarning({ file, row: header.index + 1, column: cell, message });
    }
  }
}

function createRows(grid, header, file, addError) {
  const isHeaderCopy = cells => header.cells.every((cell, index) => cell === cells[index]);
  return grid
    .map((cells, index) => new TableRow({ file, number: index + 1, cells, header, addError }))
    .slice(header.index + 1)
    .filter(({ cells }) => cells.some(hasContent) && !isHeaderCopy(cells));
}

/** Spreadsheet users sum a column under the table; that row is not a prize called "Total". */
function removeTotalRow(rows, diagnostics) {
  const [label = '', ...values] = rows.at(-1)?.cells.filter(hasContent) ?? [];
  if (!TOTAL_LABELS.includes(toKeyword(label)) || !values.every(cell => /^[\d\s.,]+$/.test(cell))) {
    return rows;
  }
  diagnostics.addWarning({ ...rows.at(-1).locate(), message: 'The row of totals is ignored.' });
  return rows.slice(0, -1);
}

function checkCellCount(row) {
  const columnCount = row.header.cells.length;
  if (row.cells.slice(columnCount).some(hasContent)) {
    row.reportError(
      undefined,
      `The row has ${row.cells.length} cells, the header has ${columnCount}. ` +
        'Enclose a cell that contains the separator in quotation marks.',
    );
  }
}

/**
 * Returns the data rows of `table`: none if an optional table has no file, and null if the file
 * cannot be read. `addRowError` receives the errors of single rows.
 */
export async function readTable(table, context, addRowError = context.diagnostics.addError) {
  const { sourceDirectory, diagnostics } = context;
  return diagnostics.collectError({ file: `${table.name}.csv` }, () => {
    const file = findSourceFile(sourceDirectory, table.name, TABLE_EXTENSIONS);
    if (!file && table.isRequired) {
      throw new InputError(`File not found. Add it, or ${table.name}.xlsx, to the directory.`);
    }
    if (!file) {
      return [];
    }
    return diagnostics.collectError({ file }, async () => {
      const grid = await readGrid(path.join(sourceDirectory, file), table);
      const header = findHeader(grid, table);
      assertValidHeader(header);
      warnAboutMisspelledColumns(header, table, file, diagnostics);
      const rows = removeTotalRow(createRows(grid, header, file, addRowError), diagnostics);
      if (rows.length > LIMITS[table.limitName]) {
        throw new InputError(
          `The table has ${rows.length} rows, the limit is ${LIMITS[table.limitName]} ` +
            `(${table.limitName}). Remove rows.`,
        );
      }
      rows.forEach(checkCellCount);
      return rows;
    });
  });
}

/** Reports each entry whose `getKey` repeats that of an earlier one. Entries carry their `row`. */
export function reportDuplicates(entries, column, getKey) {
  const firstRows = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    if (firstRows.has(key)) {
      const message = `Row ${firstRows.get(key).number} has the same ${column}. Make it unique.`;
      entry.row.reportError(column, message);
    } else if (key) {
      firstRows.set(key, entry.row);
    }
  }
}
