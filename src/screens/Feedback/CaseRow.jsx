import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';

import { Card, GuestHeader, Notice, RelativeTime, StatusPill, Text } from '../../components';
import { useDraftValue } from '../../session';
import { formatDay } from '../../utils/dates';
import { formatRating, joinLabelParts } from '../../utils/text';
import { getNotesError, getNotesKey, useDisplayedStatus } from './caseDrafts';
import { CASE_STATUSES } from './caseStatuses';

const UNSAVED_NOTES_LABEL = 'Your notes aren’t saved yet';

const needsAttention = (draft) => Boolean(draft && (draft.hasConflict || getNotesError(draft)));

/** Memoized on the primitive fields of a FeedbackRow. */
export const CaseRow = memo(function CaseRow({
  id,
  guestName,
  rating,
  snippet,
  createdAt,
  status,
  isUnread,
  timezone,
}) {
  const navigation = useNavigation();
  const statusPill = CASE_STATUSES[useDisplayedStatus(id, status)];
  const hasUnsavedNotes = useDraftValue(getNotesKey(id), needsAttention);
  const spokenLabel = joinLabelParts(
    guestName,
    formatRating(rating),
    statusPill.label,
    isUnread && 'Unread',
    hasUnsavedNotes && UNSAVED_NOTES_LABEL,
    formatDay(createdAt, timezone),
    snippet,
  );
  return (
    <Card
      accessibilityLabel={spokenLabel}
      onPress={() => navigation.navigate('FeedbackDetail', { caseId: id })}
    >
      <GuestHeader
        name={guestName}
        rating={rating}
        isUnread={isUnread}
        time={<RelativeTime timestamp={createdAt} timezone={timezone} />}
        accessory={<StatusPill {...statusPill} />}
      />
      <Text numberOfLines={2}>{snippet}</Text>
      {hasUnsavedNotes && <Notice tone="warning" message={UNSAVED_NOTES_LABEL} />}
    </Card>
  );
});

CaseRow.propTypes = {
  id: PropTypes.string.isRequired,
  guestName: PropTypes.string.isRequired,
  rating: PropTypes.number.isRequired,
  snippet: PropTypes.string.isRequired,
  createdAt: PropTypes.string.isRequired,
  status: PropTypes.oneOf(Object.keys(CASE_STATUSES)).isRequired,
  isUnread: PropTypes.bool.isRequired,
  timezone: PropTypes.string.isRequired,
};
