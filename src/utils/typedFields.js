import { z } from 'zod';
import { readAmount } from '#rules/money.js';

/** An amount as typed, giving cents. An empty field counts as `blank`, or is an error without one. */
export const typedAmount = (blank) =>
  z.string().transform((typed, context) => {
    const { cents, problem } =
      typed.trim() === '' && blank !== undefined ? { cents: blank } : readAmount(typed);
    if (problem) context.addIssue({ code: 'custom', message: problem });
    return cents;
  });

/** A number as typed, with a decimal comma or its unit. Anything else gives NaN, which the rule then refuses. */
export const typedNumber = (blank = NaN) =>
  z.string().transform((typed) => {
    if (typed.trim() === '') return blank;
    const digits = /^\s*(\d+(?:[.,]\d{1,2})?)\s*(?:%|km|min(?:ute)?s?)?\s*$/i.exec(typed)?.[1];
    return Number(digits?.replace(',', '.'));
  });
