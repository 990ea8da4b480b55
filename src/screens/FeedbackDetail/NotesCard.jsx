import PropTypes from 'prop-types';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useCase } from '../../api/feedback';
import { AlertText, Card, SectionLabel, Text } from '../../components';
import { useDraft, useDraftValue } from '../../session';
import { useTheme } from '../../theme';
import { useIsOnline } from '../../utils/useIsOnline';
import { getNotesError, getNotesKey } from '../Feedback/caseDrafts';
import { NotesConflict } from './NotesConflict';
import { useStyles } from './styles';

function getSaveState(draft, savedNotes, isOnline) {
  if (!draft) {
    return { label: savedNotes ? 'Saved' : '' };
  }
  if (draft.hasConflict || getNotesError(draft)) {
    return { label: 'Not saved', color: 'error' };
  }
  if (!isOnline) {
    return { label: 'Saved on this phone', color: 'warning' };
  }
  return draft.hasFailed ? { label: 'Not saved, retrying', color: 'error' } : { label: 'Saving…' };
}

/**
 * Each keystroke goes to a stored draft, which FeedbackSync sends.
 *
 * @param {{feedbackCase: import('../../api/feedback').FeedbackCase}} props
 */
export function NotesCard({ feedbackCase }) {
  const { id: caseId, locationId, guestName } = feedbackCase;
  // A save clears the draft one render before the prop has the saved notes.
  const cachedCase = useCase(locationId, caseId, { isEnabled: false }).data;
  const { notes, notesVersion } = cachedCase ?? feedbackCase;
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const draft = useDraftValue(getNotesKey(caseId));
  const { getDraft, saveDraft } = useDraft(getNotesKey(caseId));
  const saveState = getSaveState(draft, notes, useIsOnline());
  const error = draft && getNotesError(draft);

  function handleChangeText(text) {
    const baseDraft = getDraft() ?? { caseId, locationId, guestName, baseVersion: notesVersion };
    saveDraft({ ...baseDraft, text, refusal: undefined });
  }

  return (
    <Card isHighlighted={isFocused}>
      <View style={styles.notesHeader}>
        <SectionLabel>Notes</SectionLabel>
        <Text variant="caption" color={saveState.color}>
          {saveState.label}
        </Text>
      </View>
      <TextInput
        aria-label="Notes"
        multiline
        value={draft?.text ?? notes}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder="Add a note for your team. The guest never sees it."
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={styles.notesInput}
      />
      {error && <AlertText>{error}</AlertText>}
      {draft?.hasConflict && notesVersion !== draft.baseVersion && (
        <NotesConflict feedbackCase={feedbackCase} />
      )}
    </Card>
  );
}

NotesCard.propTypes = { feedbackCase: PropTypes.object.isRequired };
