import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { Button, Notice, OnlineButton, useConfirm } from '../../components';
import { useReplyDraft } from '../ReplyEditor/useReplyDraft';
import { OFFLINE_REASON, useSubmitReply } from '../ReplyEditor/useSubmitReply';

/** For each state with a reply ready to post, its button and the review field that it posts. */
const POST_ACTIONS = {
  needs_reply: { label: 'Approve & post', icon: 'send', field: 'suggestion' },
  failed: { label: 'Retry', icon: 'refresh', field: 'pendingReply' },
};

/**
 * The owner's one main button for the review's state.
 *
 * @param {{review: import('../../api/reviews').Review}} props
 */
export function MainAction({ review }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { hasDraft } = useReplyDraft(review.id);
  const { submitReply, isSubmitting } = useSubmitReply(review);
  const [error, setError] = useState(null);
  const action = POST_ACTIONS[review.state];
  const text = action && review[action.field];

  async function handlePost() {
    const canPost =
      !hasDraft ||
      (await confirm({
        title: 'Post this reply instead of your draft?',
        message: 'Your draft for this review will be deleted.',
        confirmLabel: 'Yes, post reply',
      }));
    if (canPost) {
      setError(null);
      await submitReply({ text, version: review.version }).catch(setError);
    }
  }

  if (review.state === 'posting') {
    return <Button label="Posting…" isLoading isDisabled />;
  }
  if (!text) {
    return (
      <Button
        label={review.state === 'published' ? 'Edit reply' : 'Write a reply'}
        icon="create-outline"
        onPress={() => navigation.navigate('ReplyEditor', { reviewId: review.id })}
      />
    );
  }
  return (
    <>
      {error && <Notice tone="error" message={error.message} />}
      <OnlineButton
        label={action.label}
        icon={action.icon}
        offlineReason={OFFLINE_REASON}
        isLoading={isSubmitting}
        onPress={handlePost}
      />
    </>
  );
}

MainAction.propTypes = { review: PropTypes.object.isRequired };
