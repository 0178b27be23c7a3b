import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { loadPlaces } from './places.js';

const scratch = mkdtempSync(join(tmpdir(), 'places-test-'));
after(() => rmSync(scratch, { recursive: true }));

const load = (content) => {
  writeFileSync(join(scratch, 'places.csv'), content);
  return loadPlaces(join(scratch, 'places.csv'));
};
const labels = (places, typed) => places.search(typed).map(({ label }) => label);

const HEADINGS = 'suburb,postcode,lat,lng\n';
const CLEAN = `${HEADINGS}Côte d’Or,2000,-33.87,151.21\n`;

for (const [form, content] of Object.entries({
  'plain commas': CLEAN,
  'semicolons and decimal commas': 'suburb;postcode;lat;lng\r\nCôte d’Or;2000;-33,87;151,21',
  'quoted decimal commas': `"suburb","postcode","lat","lng"\n"Côte d’Or","2000","−33,87","151,210"`,
  'a byte-order mark': `\ufeff${CLEAN}`,
  'tabs in UTF-16': Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
  'empty rows and columns': `\n,,,,\n${CLEAN.replaceAll('\n', ',,\r\n\n , ,\n')}`,
  'a title and a separator hint': `sep=;\nOur places, 2027\n${CLEAN.replaceAll(',', ';')}`,
  'other headings in another order':
    'Longitude, LAT ,Notes,Post code,State,Suburb\n151.21, -33.87,"a,\nb",2000,,Côte  d’Or ',
})) {
  test(`a list with ${form} gives the right place`, () => {
    const [{ label, lat, lng }, ...others] = load(content).search("cote d'or");
    assert.deepEqual([label, lat, lng, others], ['Côte d’Or 2000', -33.87, 151.21, []]);
  });
}

for (const [fault, content, message] of [
  [
    'a word for a number',
    `${CLEAN}\nBondi,2026,south,151`,
    /places\.csv cannot be used: row 4 has “south” as its lat/,
  ],
  ['an empty coordinate', `${CLEAN}Bondi,2026,-33.89`, /row 3 has “” as its lng/],
  ['swapped coordinates', `${HEADINGS}Bondi,2026,151.26,-33.89`, /row 2 has “151.26” as its lat.*-90 to 90/],
  ['unquoted decimal commas', `${HEADINGS}Bondi,2026,-33,89,151,26`, /row 2 has “151” past the last heading/],
  ['no suburb', `${HEADINGS},2026,-33.89,151.26`, /row 2 has no suburb: “2026 /],
  ['a postcode made a number', `${HEADINGS}Bondi,"2,026",-33.89,151.26`, /row 2 has “2,026” as its postcode/],
  ['an older encoding', Buffer.from(`${HEADINGS}Côte,1,1,1`, 'latin1'), /row 2 has “C.te”.*CSV UTF-8/],
  ['an open quote', `${CLEAN}"Bondi,2026,-33.89,151.26`, /quote at line 3/],
  ['a missing heading', 'suburb;postcode;lat;x\nBondi;2026;1;1', /row 1 has no heading for lng\./],
  ['a repeated heading', 'suburb,postcode,lat,lng,Latitude\n', /row 1 has two headings for lat/],
  ['only headings', HEADINGS, /no places/],
  ['nothing in it', '', /it is empty/],
]) {
  test(`a list with ${fault} is refused, and the fault is named`, () => {
    assert.throws(() => load(content), message);
  });
}

test('a postcode that lost its leading zero is still found with it', () => {
  assert.deepEqual(labels(load(`${CLEAN}Darwin,800,-12.46,130.84`), '0800'), ['Darwin 800']);
});

test('search matches the starts of words, leading ones first, ten at most', () => {
  const places = loadPlaces();
  assert.deepEqual(labels(places, 'syd'), ['Sydney NSW 2000', 'North Sydney NSW 2060']);
  assert.deepEqual(labels(places, 'St. Kilda, VIC'), ['St Kilda VIC 3182']);
  assert.deepEqual(
    [labels(places, 'ydney'), labels(places, ' '), labels(places, 'nsw').length],
    [[], [], 10],
  );
});
