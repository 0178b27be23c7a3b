import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

const SEPARATORS = [',', ';', '\t', '|'];
const REQUIRED = ['suburb', 'postcode', 'lat', 'lng'];
const COLUMNS = [...REQUIRED, 'state'];
const OTHER_NAMES = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lng'],
  ['long', 'lng'],
  ['lon', 'lng'],
]);
const MOST_TITLE_ROWS = 10;
const CSV = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

const tidy = (cell) => cell.replace(/\s+/g, ' ').trim();

const columnOf = (heading) => {
  const name = heading.toLowerCase().replace(/[\s_-]/g, '');
  return OTHER_NAMES.get(name) ?? name;
};

// The separator is the one that splits an early row into the most of our headings.
const findHeadings = (bytes) => {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    parse(bytes, { ...CSV, delimiter, to: MOST_TITLE_ROWS + 1, skip_records_with_error: true }).map(
      (cells, index) => {
        const names = cells.map(columnOf);
        return {
          delimiter,
          row: index + 1,
          names,
          missing: REQUIRED.filter((name) => !names.includes(name)),
        };
      },
    ),
  );
  const [best] = candidates.sort((a, b) => a.missing.length - b.missing.length);
  if (!best) throw new Error('it is empty.');
  if (best.missing.length > 0)
    throw new Error(
      `row ${best.row} has no heading for ${best.missing.join(', ')}. The headings are ${REQUIRED.join(', ')} and, optionally, state.`,
    );
  const twice = COLUMNS.find((name) => best.names.indexOf(name) !== best.names.lastIndexOf(name));
  if (twice) throw new Error(`row ${best.row} has two headings for ${twice}.`);
  return best;
};

const readPlace = (names, cells, row) => {
  const refuse = (problem) => {
    throw new Error(`row ${row} ${problem}`);
  };
  const cell = (name) => cells[names.indexOf(name)] ?? '';
  const degrees = (name, most) => {
    const text = cell(name).replace('−', '-').replace(',', '.');
    if (!/^[+-]?\d*\.?\d+$/.test(text) || Math.abs(text) > most)
      refuse(`has “${cell(name)}” as its ${name}. Give decimal degrees, from -${most} to ${most}.`);
    return Number(text);
  };

  const stray = cells.slice(names.findLastIndex(Boolean) + 1).find(Boolean);
  if (stray)
    refuse(`has “${stray}” past the last heading. Put quotes around a value that holds the separator.`);
  const garbled = COLUMNS.map(cell).find((text) => text.includes('\ufffd'));
  if (garbled) refuse(`has “${garbled}”, which is not UTF-8. Save the list as “CSV UTF-8”.`);
  if (!cell('suburb')) refuse(`has no suburb: “${cells.join(' ').trim()}”.`);
  if (!/^[\p{L}\p{N} -]*$/u.test(cell('postcode')))
    refuse(`has “${cell('postcode')}” as its postcode. Format that column as text.`);
  return {
    suburb: cell('suburb'),
    state: cell('state'),
    postcode: cell('postcode'),
    lat: degrees('lat', 90),
    lng: degrees('lng', 180),
  };
};

/** The rows of a place list as a spreadsheet saves it. A fault is thrown with its row and value. */
export const readPlaceList = (file) => {
  try {
    const bytes = readFileSync(file);
    const { delimiter, row: headingRow, names } = findHeadings(bytes);
    const places = parse(bytes, { ...CSV, delimiter })
      .map((cells, index) => ({ cells: cells.map(tidy), row: index + 1 }))
      .filter(({ cells, row }) => row > headingRow && cells.some(Boolean))
      .map(({ cells, row }) => readPlace(names, cells, row));
    if (places.length === 0) throw new Error('it has headings but no places.');
    return places;
  } catch (error) {
    throw new Error(`The place list ${file} cannot be used: ${error.message}`, { cause: error });
  }
};
