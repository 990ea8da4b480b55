import inputRules from '../../api/inputRules.json';
import { buildTextRules } from '../../utils/forms';

const { minimum, maximum } = inputRules.PeerInput.rating;
const RATING_PATTERN = /^(\d+(?:[.,]\d*)?)\s*(?:\/\s*5|★|stars?)?$/i;

/** Reads "4.3", "4,3" or a pasted "4.3 stars". Returns NaN for any other text. */
export function parseRating(text) {
  return Number(text.trim().match(RATING_PATTERN)?.[1].replace(',', '.'));
}

function validateRating(text) {
  const rating = parseRating(text);
  if (!(rating >= minimum && rating <= maximum)) {
    return `Enter a rating from ${minimum} to ${maximum}, like 4.3`;
  }
  return Number(rating.toFixed(1)) === rating || 'Use one decimal, as Google shows it, like 4.3';
}

export const NAME_RULES = buildTextRules(inputRules.PeerInput.name, {
  requiredMessage: 'Enter the name of the business',
});
export const RATING_RULES = { validate: validateRating };
