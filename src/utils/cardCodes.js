export const CARD_NOT_FOUND = 'Card not found for this location';

export const CODE_LENGTH = 6;

const CODE_PATTERN = /^[2-9A-HJKMNP-Z]{6}$/;
const QR_PATTERN = /^dinewick:card:([^:]+):([^:]+)$/;
// Whitespace, the hyphen, and the dashes that a phone keyboard substitutes for it.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** Returns typed `text` in upper case, without spaces and dashes. */
export function normalizeCode(text) {
  return text.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

export function isValidCode(code) {
  return CODE_PATTERN.test(code);
}

/** Returns "ABC-DEF" for the `code` "ABCDEF". */
export function formatCode(code) {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

/** Returns the card code in the QR code `content`, or undefined unless it is a card of `locationId`. */
export function parseCardQrCode(content, locationId) {
  const [, cardLocationId, code] = content.match(QR_PATTERN) ?? [];
  return cardLocationId === locationId && isValidCode(code) ? code : undefined;
}
