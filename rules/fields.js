import { z } from 'zod';
import { lengthProblem, tidyText } from './text.js';

/** Free text, trimmed. `required` is the message for an empty value; without it, empty is fine. */
export const textField = (max, required) =>
  z
    .string({ error: required ?? 'Enter text.' })
    .overwrite(tidyText)
    .check(({ value, issues }) => {
      const message = value === '' ? required : lengthProblem(value, max);
      if (message) issues.push({ code: 'custom', message, input: value });
    })
    .meta({ maxLength: max });

const EMAIL_HINT = 'Enter an email address, like name@example.com.';

export const emailField = z
  .string({ error: EMAIL_HINT })
  .trim()
  .toLowerCase()
  .max(254, EMAIL_HINT)
  .regex(z.regexes.html5Email, EMAIL_HINT)
  .regex(/@.+\./, EMAIL_HINT);

const CODE_HINT = 'Enter the 6-digit code from the email.';

export const codeField = z
  .string({ error: CODE_HINT })
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, CODE_HINT);

/** The first message for each field, keyed by its path: `{ email: "…", "items.0.endMin": "…" }`. */
export const fieldMessages = (issues) => {
  const fields = {};
  for (const { path, message } of issues) fields[path.join('.') || 'body'] ??= message;
  return fields;
};
