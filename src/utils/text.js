const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Returns "1 stamp" or "2 stamps". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Rounds half up, as the server does; `(4.35).toFixed(1)` is "4.3". */
export function formatAverage(rating) {
  return (Math.round(rating * 10) / 10).toFixed(1);
}

export function formatRating(rating) {
  return `${Number(formatAverage(rating))} out of 5 stars`;
}

/** Joins the truthy `parts` into one label for screen readers. */
export function joinLabelParts(...parts) {
  return parts.filter(Boolean).join(', ');
}

/** Counts code points, as the server does; `text.length` counts an emoji twice. */
export function countCharacters(text) {
  return Array.from(text).length;
}

export function countUtf8Bytes(text) {
  return new TextEncoder().encode(text).length;
}

/** Returns the first letters of the first and last word of `name`, or '' if it has no letter. */
export function getInitials(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  // Without a zero-width non-joiner, two Arabic letters join and read as a word.
  const separator = /[\u0600-\u06FF]/.test(letters[0]) ? '\u200C' : '';
  return initials.join(separator).toUpperCase();
}
