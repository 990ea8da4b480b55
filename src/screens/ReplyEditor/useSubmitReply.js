import { useNavigation } from '@react-navigation/native';

import { usePostReply, useWaitForPostingResult } from '../../api/reviews';
import { showToast } from '../../components';
import { useReplyDraft } from './useReplyDraft';

export const OFFLINE_REASON = 'You can post once you’re back online.';

function showPostingResult(review) {
  const subject = review?.reviewerName ? `Your reply to ${review.reviewerName}` : 'Your reply';
  if (review?.state === 'published') {
    showToast(`${subject} is published`);
  } else if (review?.state === 'failed') {
    showToast(`${subject} wasn’t posted. Open the review to retry.`, { tone: 'error' });
  }
}

/** `submitReply({text, version})` posts, clears the draft and returns to the list, or rejects. */
export function useSubmitReply(review) {
  const navigation = useNavigation();
  const postReply = usePostReply(review);
  const waitForPostingResult = useWaitForPostingResult();
  const { clearDraft } = useReplyDraft(review.id);

  async function submitReply(input) {
    await postReply.mutateAsync(input);
    clearDraft();
    showToast('Your reply is on its way', { tone: 'info' });
    waitForPostingResult(review).then(showPostingResult);
    // The user may have left the screen while the request was pending.
    if (navigation.isFocused()) {
      navigation.popToTop();
    }
  }

  return { submitReply, isSubmitting: postReply.isPending };
}
