const SYMBOLS = { AUD: '$', CAD: '$', NZD: '$', SGD: '$', USD: '$', EUR: '€', GBP: '£' };

export const currencySymbol = (currency) => SYMBOLS[currency] ?? currency;

/** 1250 gives "12.50". */
export const amountText = (cents) => `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;

/** 125000 gives "$1,250.00". */
export const moneyText = (cents, currency) => {
  const digits = amountText(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '−' : ''}${SYMBOLS[currency] ?? `${currency} `}${digits}`;
};
