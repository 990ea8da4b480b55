/** A case's changes that the server has not confirmed. FeedbackSync sends them. */
import inputRules from '../../api/inputRules.json';
import { useDraft } from '../../session';
import { countCharacters, formatNumber } from '../../utils/text';

/**
 * @typedef {object} NotesDraft
 * @property {string} caseId
 * @property {string} locationId
 * @property {string} guestName
 * @property {string} text
 * @property {number} baseVersion The `notesVersion` that `text` was edited from.
 * @property {string} [sentText] The text of a request whose outcome is not known yet.
 * @property {boolean} [hasFailed] The last request met a server error and will be repeated.
 * @property {boolean} [hasConflict]
 * @property {string} [refusal] The server's reason for refusing `text`.
 */

export const NOTES_KEY_PREFIX = 'notes:';
export const CONTACT_KEY_PREFIX = 'contact:';
const MAX_NOTES_LENGTH = inputRules.FeedbackChange.notes.maxLength;

export const getNotesKey = (caseId) => NOTES_KEY_PREFIX + caseId;
export const getContactKey = (caseId) => CONTACT_KEY_PREFIX + caseId;

/** Returns why a NotesDraft cannot be saved until its text changes, if there is a reason. */
export function getNotesError({ text, refusal }) {
  const excessCount = countCharacters(text) - MAX_NOTES_LENGTH;
  return excessCount > 0
    ? `Notes can have up to ${formatNumber(MAX_NOTES_LENGTH)} characters. Remove ${formatNumber(excessCount)}.`
    : refusal;
}

/** Returns `status`, or `in_progress` for an open case whose first contact is still unsent. */
export function useDisplayedStatus(caseId, status) {
  const { hasDraft } = useDraft(getContactKey(caseId));
  return hasDraft && status === 'open' ? 'in_progress' : status;
}
