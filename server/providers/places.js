import { readPlaceList } from './readPlaceList.js';

const LOCAL_LIST = new URL('places.csv', import.meta.url);
const MOST_RESULTS = 10;

const wordsOf = (text) =>
  text
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Search over a CSV list of suburbs. Each word typed must begin a word of the place's label. */
export const loadPlaces = (file = LOCAL_LIST) => {
  const rows = readPlaceList(file);
  const postcodeLength = rows.reduce((most, { postcode }) => Math.max(most, postcode.length), 0);
  const places = rows.map(({ suburb, state, postcode, lat, lng }) => {
    const label = [suburb, state, postcode].filter(Boolean).join(' ');
    // A spreadsheet saves 0800 as 800, and people still type the zero.
    const fullPostcode = postcode && postcode.padStart(postcodeLength, '0');
    return { label, lat, lng, searchText: ` ${wordsOf(`${label} ${fullPostcode}`).join(' ')}` };
  });

  const search = (typed) => {
    const starts = wordsOf(typed).map((word) => ` ${word}`);
    if (starts.length === 0) return [];
    const matches = places.filter(({ searchText }) => starts.every((start) => searchText.includes(start)));
    const leads = ({ searchText }) => Number(searchText.startsWith(starts[0]));
    return matches.sort((a, b) => leads(b) - leads(a)).slice(0, MOST_RESULTS);
  };

  return { search };
};
