import { findMaxBy } from '../utils/collections';
import { toKeyword } from '../utils/text';

export const MAX_HEADER_ROW_NUMBER = 30;

/** A column's own name wins over its aliases, so "title" and "artist" can stand side by side. */
function findColumnIndexes(cells, columns) {
  const keywords = cells.map(toKeyword);
  const columnIndexes = new Map();
  for (const [column, aliases] of Object.entries(columns)) {
    const keyword = [column, ...aliases].map(toKeyword).find(name => keywords.includes(name));
    if (keyword) {
      columnIndexes.set(column, keywords.indexOf(keyword));
    }
  }
  return columnIndexes;
}

/** Finds the row near the top of `grid` that names the most columns of `table`. */
export function findHeader(grid, { columns, requiredColumns }) {
  const candidates = (grid.length > 0 ? grid : [[]])
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((cells, index) => ({ index, cells, columnIndexes: findColumnIndexes(cells, columns) }));
  const header = findMaxBy(candidates, candidate => candidate.columnIndexes.size);
  const missingColumns = requiredColumns.filter(
    alternatives => !alternatives.some(column => header.columnIndexes.has(column)),
  );
  return { ...header, missingColumns };
}
