const SYMBOLS = { AUD: '$', CAD: '$', NZD: '$', SGD: '$', USD: '$', EUR: '€', GBP: '£' };

export const currencySymbol = (currency) => SYMBOLS[currency] ?? currency;

/** 1250 gives "12.50". */
export const amountText = (cents) => `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;

/** 125000 gives "$1,250.00". */
export const moneyText = (cents, currency) => {
  const digits = amountText(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '−' : ''}${SYMBOLS[currency] ?? `${currency} `}${digits}`;
};

const CURRENCY_MARK = /^([A-Z]{0,3} ?[$€£]|[A-Z]{3})|([$€£]|[A-Z]{3})$/g;

// Each captures the whole part and then the decimals.
const READABLE_AMOUNTS = [
  /^(\d+)[.,]?$/,
  /^(\d*)[.,](\d{1,2})$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d{1,2}))?$/,
];

/** Reads an amount as people type it, giving `{ cents }` or `{ problem }`. */
export const readAmount = (typed) => {
  const text = typed.trim().replace(CURRENCY_MARK, '').trim();
  const match = READABLE_AMOUNTS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (match) {
    const [, whole, part = ''] = match;
    return { cents: Number(whole.replace(/\D/g, '') + part.padEnd(2, '0')) };
  }
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const [thousands, decimal] = [text.replace(/\D/, ''), text.replace(',', '.').slice(0, -1)];
    return { problem: `“${text}” could mean ${thousands} or ${decimal}. Type the one you mean.` };
  }
  if (/^[-−]/.test(text)) return { problem: 'An amount cannot be negative.' };
  return { problem: 'Enter an amount in digits, with at most two decimals.' };
};
