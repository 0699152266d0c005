import { InputError } from '../diagnostics';
import { cleanLine, cleanText } from './cellParsers';

/** One data row. Reading a bad cell records an error, marks the row invalid and gives undefined. */
export class TableRow {
  isValid = true;

  constructor({ file, number, cells, header, addError }) {
    Object.assign(this, { file, number, cells, header, addError });
  }

  hasColumn(column) {
    return this.header.columnIndexes.has(column);
  }

  getCell(column) {
    return this.cells[this.header.columnIndexes.get(column)] ?? '';
  }

  getLine(column) {
    return cleanLine(this.getCell(column));
  }

  getText(column) {
    return cleanText(this.getCell(column));
  }

  locate(column) {
    const headerCell = this.header.cells[this.header.columnIndexes.get(column)];
    return {
      file: this.file,
      row: this.number,
      column: headerCell?.trim() ?? column,
      value: this.getLine(column),
    };
  }

  reportError(column, message) {
    this.isValid = false;
    this.addError({ ...this.locate(column), message });
  }

  /** Returns the result of `compute`, and reports its InputError against `column`. */
  collectError(column, compute) {
    try {
      return compute();
    } catch (error) {
      if (!(error instanceof InputError)) {
        throw error;
      }
      this.reportError(column, error.message);
      return undefined;
    }
  }

  readOptional(column, parse = text => text) {
    const text = this.getLine(column);
    return text ? this.collectError(column, () => parse(text)) : undefined;
  }

  readRequired(column, parse) {
    if (!this.hasColumn(column)) {
      this.reportError(column, 'The row needs this column. Add it to the table.');
    } else if (!this.getLine(column)) {
      this.reportError(column, `The cell is empty. Enter the ${column}.`);
    }
    return this.readOptional(column, parse);
  }
}
