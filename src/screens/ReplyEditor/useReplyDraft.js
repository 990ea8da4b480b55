import { useDraft } from '../../session';

/** The unposted reply to a review, stored as `{text, version}`. */
export function useReplyDraft(reviewId) {
  return useDraft(`reply:${reviewId}`);
}
