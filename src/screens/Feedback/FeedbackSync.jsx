import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useEffect, useEffectEvent } from 'react';

import { useCase, useChangeCase } from '../../api/feedback';
import { showToast } from '../../components';
import { useDraft, useDraftKeys, useDraftValue } from '../../session';
import { useIsOnline } from '../../utils/useIsOnline';
import { CONTACT_KEY_PREFIX, getNotesError, NOTES_KEY_PREFIX } from './caseDrafts';

const TYPING_DEBOUNCE_MS = 800;
const RETRY_DELAY_MS = 5_000;
/** Refusals that wait for the member instead of being retried. */
const FINAL_ERROR_CODES = ['notes_changed', 'invalid_input'];

/** Sends unsaved notes and first contacts, whichever screen and location is open. */
export function FeedbackSync() {
  const notesKeys = useDraftKeys(NOTES_KEY_PREFIX);
  const contactKeys = useDraftKeys(CONTACT_KEY_PREFIX);
  return [
    ...notesKeys.map((key) => <NotesSender key={key} draftKey={key} />),
    ...contactKeys.map((key) => <ContactSender key={key} draftKey={key} />),
  ];
}

/** Calls `send` while online, `delayMs` after `draft` last changed, and again after a failure. */
function useSendDraft({ draft, isSendable, mutation, delayMs, send }) {
  const canSend = useIsOnline() && isSendable && !mutation.isPending;
  const { error } = mutation;
  const isRetry = error && !error.isUnreachable && !FINAL_ERROR_CODES.includes(error.code);
  const timeoutMs = isRetry ? RETRY_DELAY_MS : delayMs;
  const handleTimeout = useEffectEvent(send);

  useEffect(() => {
    if (!canSend) {
      return undefined;
    }
    const timeout = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timeout);
  }, [canSend, timeoutMs, draft, error]);
}

function ContactSender({ draftKey }) {
  const draft = useDraftValue(draftKey);
  const { clearDraft } = useDraft(draftKey);
  const mutation = useChangeCase(draft.locationId, draft.caseId);

  // The server ignores this move for a case that was closed meanwhile.
  const send = () =>
    mutation.mutate(
      { status: 'in_progress' },
      { onSuccess: clearDraft, onError: (error) => error.isGone && clearDraft() },
    );

  useSendDraft({ draft, isSendable: true, mutation, delayMs: 0, send });
  return null;
}

ContactSender.propTypes = { draftKey: PropTypes.string.isRequired };

function NotesSender({ draftKey }) {
  /** @type {import('./caseDrafts').NotesDraft} */
  const draft = useDraftValue(draftKey);
  const { getDraft, saveDraft, clearDraft } = useDraft(draftKey);
  const mutation = useChangeCase(draft.locationId, draft.caseId);
  const rootNavigation = useNavigation();
  const isSendable = !draft.hasConflict && !getNotesError(draft);
  // A draft that is not being sent learns of the case's deletion from this query.
  const caseQuery = useCase(draft.locationId, draft.caseId, { isEnabled: !isSendable });
  const isCaseGone = Boolean(mutation.error?.isGone || caseQuery.error?.isGone);
  const failureMessage = `Your notes about ${draft.guestName} weren’t saved`;

  useEffect(() => {
    if (isCaseGone) {
      clearDraft();
      showToast(`${failureMessage}: the case is no longer available.`, { tone: 'error' });
    }
  }, [isCaseGone, clearDraft, failureMessage]);

  const settleRequest = (changes) =>
    saveDraft({ ...getDraft(), sentText: undefined, hasFailed: false, ...changes });

  function handleSuccess({ notes, notesVersion }) {
    if (getDraft().text === notes) {
      clearDraft();
    } else {
      settleRequest({ baseVersion: notesVersion });
    }
  }

  function handleError(error) {
    if (error.code === 'notes_changed') {
      settleRequest({ hasConflict: true });
      // On the case's own screen, a toast would cover the choice that resolves the conflict.
      if (rootNavigation.getCurrentRoute()?.params?.caseId !== draft.caseId) {
        showToast(`${failureMessage}: someone else changed them.`, { tone: 'warning' });
      }
    } else if (error.code === 'invalid_input') {
      settleRequest({ refusal: error.message });
    } else {
      saveDraft({ ...getDraft(), hasFailed: !error.isUnreachable });
    }
  }

  function send() {
    // An unanswered request may have been applied. Repeating it first returns its version, so
    // that the newer text does not conflict with it.
    const sentText = draft.sentText ?? draft.text;
    saveDraft({ ...draft, sentText });
    mutation.mutate(
      { notes: sentText, notesVersion: draft.baseVersion },
      { onSuccess: handleSuccess, onError: handleError },
    );
  }

  useSendDraft({ draft, isSendable, mutation, delayMs: TYPING_DEBOUNCE_MS, send });
  return null;
}

NotesSender.propTypes = { draftKey: PropTypes.string.isRequired };
