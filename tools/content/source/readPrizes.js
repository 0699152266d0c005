import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { normalizeText } from '../../../src/utils/normalizeText';
import { InputError } from '../diagnostics';
import { createIntegerParser, parseId } from './cellParsers';
import { readTable, reportDuplicates } from './readTable';

const PRIZES_TABLE = {
  name: 'prizes',
  columns: {
    id: [],
    name: ['nazwa'],
    cost: ['points', 'koszt', 'punkty'],
    stock: ['quantity', 'ilość', 'liczba'],
    icon: ['ikona'],
  },
  requiredColumns: [['name'], ['cost'], ['stock']],
};

const parseCount = createIntegerParser({ min: 0 });

function parseIcon(text) {
  const iconName = text
    .toLowerCase()
    .replace(/^mdi[-:]/, '')
    .replaceAll(' ', '-');
  if (!Object.hasOwn(glyphMap, iconName)) {
    throw new InputError(
      'Not a Material Design Icons name. Use one such as gift, or leave it out.',
    );
  }
  return iconName;
}

export async function readPrizes(context) {
  const rows = (await readTable(PRIZES_TABLE, context)) ?? [];
  const prizes = rows.map(row => ({
    row,
    sourceId: row.readOptional('id', parseId),
    name: row.readRequired('name'),
    cost: row.readRequired('cost', parseCount),
    stock: row.readRequired('stock', parseCount),
    icon: row.readOptional('icon', parseIcon),
  }));
  reportDuplicates(prizes, 'id', prize => prize.sourceId);
  reportDuplicates(prizes, 'name', prize => prize.name && normalizeText(prize.name));
  return prizes;
}
