import { formatCount, truncateText } from './utils/text';

const MAX_VALUE_LENGTH = 60;

/** A fault in one value or file of the source. The message says how to fix it. */
export class InputError extends Error {}

function formatDiagnostic({ file, row, column, field, value, message }) {
  const location = [
    file,
    row && `row ${row}`,
    column && `column "${column}"`,
    field && `field "${field}"`,
    value && `value ${JSON.stringify(truncateText(value, MAX_VALUE_LENGTH))}`,
  ];
  return `${location.filter(Boolean).join(', ')}: ${message}`;
}

function sortByLocation(diagnostics) {
  return [...diagnostics].sort(
    (left, right) => left.file.localeCompare(right.file) || (left.row ?? 0) - (right.row ?? 0),
  );
}

/** Collects every error and warning of a run, so that they are reported together. */
export function createDiagnostics() {
  const errors = [];
  const warnings = [];
  const skippedRows = [];

  return {
    addError: diagnostic => errors.push(diagnostic),
    addWarning: diagnostic => warnings.push(diagnostic),
    addSkippedRow: diagnostic => skippedRows.push(diagnostic),

    /** Returns the result of `read`, or null after recording its InputError at `location`. */
    async collectError(location, read) {
      try {
        return await read();
      } catch (error) {
        if (!(error instanceof InputError)) {
          throw error;
        }
        errors.push({ ...location, message: error.message });
        return null;
      }
    },

    assertNoErrors() {
      if (errors.length > 0) {
        const lines = sortByLocation(errors).map(error => `  ${formatDiagnostic(error)}`);
        const heading = `Found ${formatCount(errors.length, 'error')}; nothing was written.`;
        throw new Error([heading, ...lines].join('\n'));
      }
    },

    getReport: () => ({
      warnings: sortByLocation(warnings).map(formatDiagnostic),
      skippedRows: sortByLocation(skippedRows).map(formatDiagnostic),
    }),
  };
}
