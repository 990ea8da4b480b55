import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { Button, ListCard, ListRow, Notice } from '../../components';
import { useCurrentLocation } from '../../session';
import { formatDateTime } from '../../utils/dates';
import { useReplyDraft } from '../ReplyEditor/useReplyDraft';
import { NewSuggestionButton } from './NewSuggestionButton';
import { ReplyCard } from './ReplyCard';

function getLiveReplySubtitle(review, timezone) {
  if (review.isReplyInModeration) {
    return 'Google is checking it before guests see it';
  }
  return review.repliedAt
    ? `On Google · ${formatDateTime(review.repliedAt, timezone)}`
    : 'On Google';
}

/**
 * The replies that the review's state calls for: suggested, pending and live.
 *
 * @param {{review: import('../../api/reviews').Review}} props
 */
export function ReplySection({ review }) {
  const navigation = useNavigation();
  const { name, timezone, isOwner } = useCurrentLocation();
  const { hasDraft } = useReplyDraft(review.id);
  const { state } = review;

  const openEditor = () => navigation.navigate('ReplyEditor', { reviewId: review.id });
  const editLink = (
    <Button variant="text" icon="create-outline" label="Edit" onPress={openEditor} />
  );

  return (
    <>
      {state === 'failed' && (
        <Notice tone="error" title="The reply wasn’t posted" message={review.error} />
      )}
      {isOwner && hasDraft && state !== 'posting' && (
        <ListCard>
          <ListRow
            icon="create-outline"
            tone="info"
            title="Continue draft"
            subtitle="You started a reply and haven’t posted it"
            onPress={openEditor}
          />
        </ListCard>
      )}
      {isOwner && state === 'needs_reply' && review.suggestion && (
        <ReplyCard
          icon="sparkles"
          title="Suggested reply"
          subtitle={`Posted publicly as ${name}`}
          text={review.suggestion}
          isHighlighted
        >
          {editLink}
          <NewSuggestionButton review={review} />
        </ReplyCard>
      )}
      {state === 'posting' && (
        <ReplyCard
          icon="paper-plane"
          tone="info"
          title="Your reply"
          subtitle="On its way to Google"
          text={review.pendingReply}
        />
      )}
      {state === 'failed' && (
        <ReplyCard
          icon="chatbubble"
          title="Your reply"
          subtitle="Not on Google yet"
          text={review.pendingReply}
        >
          {isOwner && editLink}
        </ReplyCard>
      )}
      {review.reply && (
        <ReplyCard
          icon="checkmark-circle"
          tone="success"
          title={state === 'published' ? 'Your reply' : 'Your earlier reply'}
          subtitle={getLiveReplySubtitle(review, timezone)}
          text={review.reply}
        />
      )}
      {!isOwner && state === 'needs_reply' && (
        <Notice tone="neutral" icon="lock-closed" message="Only owners can reply to reviews." />
      )}
    </>
  );
}

ReplySection.propTypes = { review: PropTypes.object.isRequired };
