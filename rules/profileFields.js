import { z } from 'zod';
import { textField } from './fields.js';
import { LIMITS } from './limits.js';

const isPhoneNumber = (text) =>
  /^\(?\+?[\d\s().-]+$/.test(text) && /^\d{6,15}$/.test(text.replace(/\D/g, ''));

// A number copied from a contact card comes with invisible direction marks and typographic dashes.
const plainPhoneNumber = (text) =>
  text.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').replace(/[\u2010-\u2015]/g, '-');

export const profileSchema = z.object({
  displayName: textField(60, 'Enter the name that customers will see.'),
  bio: textField(LIMITS.bioLength),
  phone: textField(30, 'Enter your phone number.')
    .overwrite(plainPhoneNumber)
    .refine(isPhoneNumber, 'Enter a phone number of 6 to 15 digits.'),
  timeZone: textField(64, 'Enter a time zone.'),
});

export const reasonField = textField(LIMITS.reasonLength);
