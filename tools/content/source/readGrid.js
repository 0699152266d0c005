import { CsvError, parse } from 'csv-parse/sync';
import { MINUTE_MS } from '../../../src/utils/durations';
import { InputError } from '../diagnostics';
import { findMaxBy } from '../utils/collections';
import { findHeader, MAX_HEADER_ROW_NUMBER } from './findHeader';
import { readSourceBytes, readSourceText } from './sourceFiles';

const DELIMITERS = [',', ';', '\t'];
// Spreadsheets store a time of day as a date at their epoch, in 1899 or 1904.
const LAST_EPOCH_YEAR = 1904;

function detectDelimiter(text, table) {
  return findMaxBy(DELIMITERS, delimiter => {
    const firstRows = text.split('\n', MAX_HEADER_ROW_NUMBER).map(line => line.split(delimiter));
    return findHeader(firstRows, table).columnIndexes.size;
  });
}

function readCsvGrid(filePath, table) {
  const text = readSourceText(filePath);
  try {
    return parse(text, {
      delimiter: detectDelimiter(text, table),
      relax_column_count: true,
      trim: true,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw new InputError(
      `Row ${error.records + 1} has an unpaired or misplaced quotation mark. Enclose the cell in ` +
        'quotation marks and double each one inside it, or save the table from a spreadsheet.',
    );
  }
}

function formatSpreadsheetCell(cell) {
  if (!(cell instanceof Date)) {
    return String(cell ?? '');
  }
  // Date cells are fractions of a day, so 20:00 can arrive as 19:59:59.999.
  const date = new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS);
  const [calendarDate, time] = date.toISOString().slice(0, 16).split('T');
  return date.getUTCFullYear() <= LAST_EPOCH_YEAR ? time : `${calendarDate} ${time}`;
}

async function readSpreadsheetGrid(filePath, table) {
  // Loaded on first use, to keep the start-up of a CSV build short.
  const readExcelFile = require('read-excel-file/node');
  const sheets = await readExcelFile(readSourceBytes(filePath)).catch(error => {
    throw new InputError(`Not a readable workbook (${error.message}). Save it again as .xlsx.`);
  });
  const grids = sheets.map(({ sheet, data }) => ({
    sheet,
    grid: data.map(cells => cells.map(formatSpreadsheetCell)),
  }));
  const matches = grids.filter(({ grid }) => findHeader(grid, table).missingColumns.length === 0);
  if (matches.length > 1) {
    const sheetNames = matches.map(({ sheet }) => `"${sheet}"`).join(', ');
    throw new InputError(`Sheets ${sheetNames} each hold this table. Put all rows on one sheet.`);
  }
  return (matches[0] ?? grids[0]).grid;
}

/** Reads a CSV or XLSX file as rows of text. Index 0 is the spreadsheet's row 1. */
export async function readGrid(filePath, table) {
  return /\.xlsx$/i.test(filePath)
    ? readSpreadsheetGrid(filePath, table)
    : readCsvGrid(filePath, table);
}
