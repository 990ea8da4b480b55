import { useRoute } from '@react-navigation/native';

import { useReview } from '../../api/reviews';
import { QueryContent, Screen } from '../../components';
import { useCurrentLocation } from '../../session';
import { REVIEW_GONE } from '../Reviews/reviewLabels';
import { EDITOR_TITLE, ReplyForm } from './ReplyForm';

/** Route params: `{reviewId}`, a review of the current location. */
export function ReplyEditorScreen() {
  const { reviewId } = useRoute().params;
  const reviewQuery = useReview(useCurrentLocation().id, reviewId);

  if (reviewQuery.data && !reviewQuery.error?.isGone) {
    return <ReplyForm reviewQuery={reviewQuery} />;
  }
  return (
    <Screen title={EDITOR_TITLE}>
      <QueryContent query={reviewQuery} gone={REVIEW_GONE} />
    </Screen>
  );
}
