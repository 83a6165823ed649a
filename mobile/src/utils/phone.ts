import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';

import { foldText } from './search';

/** Whether phone is in E.164 form, such as "+905320000001". */
export function isInternationalPhone(phone: string): boolean {
  return /^\+\d+$/.test(phone);
}

function parseValidPhone(text: string, defaultCountry: string | null): PhoneNumber | null {
  const number = parsePhoneNumberFromString(foldText(text).trim().replace(/^00/, '+'), {
    defaultCountry:
      defaultCountry !== null && isSupportedCountry(defaultCountry) ? defaultCountry : undefined,
    extract: false,
  });
  return number?.isValid() && !number.ext ? number : null;
}

/**
 * Return text in E.164 form if it is exactly one valid number, and otherwise as typed. A number
 * without a calling code is read as one of defaultCountry.
 */
export function normalizePhone(text: string, defaultCountry: string | null): string {
  return parseValidPhone(text, defaultCountry)?.number ?? text.trim();
}

/** Return the country of a valid number that starts with its calling code, and otherwise null. */
export function inferCountry(phone: string): string | null {
  return parseValidPhone(phone, null)?.country ?? null;
}

/** Group the digits of an E.164 number. Any other number is shown as it was typed. */
export function formatPhone(phone: string): string {
  const number = isInternationalPhone(phone) ? parsePhoneNumberFromString(phone) : undefined;
  return number?.formatInternational() ?? phone;
}

/** Return the first number in phone, as a tel: or sms: URL needs it, or '' if there is none. */
export function getDialString(phone: string): string {
  const [firstNumber = ''] = /\+?[\s(]*\d[\d\s().-]*/.exec(foldText(phone)) ?? [];
  return firstNumber.replace(/[^\d+]/g, '');
}

export function buildWhatsAppUrl(internationalPhone: string): string {
  return `whatsapp://send?phone=${internationalPhone.replace('+', '')}`;
}
