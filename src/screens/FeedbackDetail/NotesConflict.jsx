import PropTypes from 'prop-types';
import { View } from 'react-native';

import { AlertText, Button, Text } from '../../components';
import { useDraft } from '../../session';
import { getNotesKey } from '../Feedback/caseDrafts';
import { useStyles } from './styles';

/** Returns `savedText` followed by the lines of `draftText` that it lacks. */
function mergeNotes(savedText, draftText) {
  const savedLines = savedText.split('\n').map((line) => line.trim());
  const newLines = draftText.split('\n').filter((line) => !savedLines.includes(line.trim()));
  return [savedText.trimEnd(), ...newLines].join('\n').trim();
}

/**
 * Shows the newer notes that a save was refused for, and lets the member choose what stays.
 *
 * @param {{feedbackCase: import('../../api/feedback').FeedbackCase}} props
 */
export function NotesConflict({ feedbackCase }) {
  const { id, notes, notesVersion, notesEditorName } = feedbackCase;
  const styles = useStyles();
  const { getDraft, saveDraft, clearDraft } = useDraft(getNotesKey(id));

  const saveText = (text) =>
    saveDraft({ ...getDraft(), text, baseVersion: notesVersion, hasConflict: false });

  return (
    <View style={styles.conflict}>
      <AlertText variant="subheading" color="warning">
        {`${notesEditorName ?? 'Someone else'} changed these notes while you were writing`}
      </AlertText>
      <Text selectable style={styles.conflictNotes}>
        {notes || '(They removed all the text.)'}
      </Text>
      <Button
        label="Keep both"
        tone="warning"
        isCompact
        onPress={() => saveText(mergeNotes(notes, getDraft().text))}
      />
      <View style={styles.conflictLinks}>
        <Button
          label="Keep mine"
          tone="warning"
          variant="text"
          onPress={() => saveText(getDraft().text)}
        />
        <Button label="Keep theirs" tone="warning" variant="text" onPress={clearDraft} />
      </View>
    </View>
  );
}

NotesConflict.propTypes = { feedbackCase: PropTypes.object.isRequired };
