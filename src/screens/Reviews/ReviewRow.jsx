import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';

import { Card, GuestHeader, RelativeTime, StatusPill, Text } from '../../components';
import { formatDay } from '../../utils/dates';
import { formatRating, joinLabelParts } from '../../utils/text';
import { ANONYMOUS_REVIEWER_NAME, RATING_ONLY_LABEL, REVIEW_STATES } from './reviewLabels';

/** Takes a row's fields as primitive props, so that a refetch re-renders only the changed rows. */
export const ReviewRow = memo(function ReviewRow({
  id,
  reviewerName,
  stars,
  snippet,
  createdAt,
  state,
  isUnread,
  timezone,
}) {
  const navigation = useNavigation();
  const spokenLabel = joinLabelParts(
    reviewerName ?? ANONYMOUS_REVIEWER_NAME,
    formatRating(stars),
    REVIEW_STATES[state].label,
    isUnread && 'Unread',
    formatDay(createdAt, timezone),
    snippet ?? RATING_ONLY_LABEL,
  );
  return (
    <Card
      accessibilityLabel={spokenLabel}
      onPress={() => navigation.navigate('ReviewDetail', { reviewId: id })}
    >
      <GuestHeader
        name={reviewerName}
        fallbackName={ANONYMOUS_REVIEWER_NAME}
        rating={stars}
        isUnread={isUnread}
        time={<RelativeTime timestamp={createdAt} timezone={timezone} />}
        accessory={<StatusPill {...REVIEW_STATES[state]} />}
      />
      {snippet ? (
        <Text numberOfLines={2}>{snippet}</Text>
      ) : (
        <Text variant="caption">{RATING_ONLY_LABEL}</Text>
      )}
    </Card>
  );
});

ReviewRow.propTypes = {
  id: PropTypes.string.isRequired,
  reviewerName: PropTypes.string,
  stars: PropTypes.number.isRequired,
  snippet: PropTypes.string,
  createdAt: PropTypes.string.isRequired,
  state: PropTypes.oneOf(Object.keys(REVIEW_STATES)).isRequired,
  isUnread: PropTypes.bool.isRequired,
  timezone: PropTypes.string.isRequired,
};
