import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

/** Reads a phone number as people type it, Italian unless it has a country prefix. Outputs E.164, or null if blank. */
export const phoneSchema = z
  .string()
  .trim()
  .max(40)
  .transform((text, context) => {
    if (text === '') return null;
    // The library refuses a parenthesis before the plus sign, as in "(+39) 333 123 4567".
    const normalizedText = text.replace(/^\(\+/, '+(');
    const phoneNumber = parsePhoneNumberFromString(normalizedText, { defaultCountry: 'IT', extract: false });
    // E.164 has no extension, and dropping one would store a different destination.
    if (phoneNumber?.isValid() && !phoneNumber.ext) return String(phoneNumber.number);
    context.addIssue({
      code: 'custom',
      message: 'Expected a phone number, such as 333 123 4567 or +39 333 123 4567',
      params: { code: 'phone_invalid' },
    });
    return z.NEVER;
  });
