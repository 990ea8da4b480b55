import { useRoute } from '@react-navigation/native';

import { useMarkReviewRead, useReview } from '../../api/reviews';
import { CardSkeleton, QueryContent, Screen, StatusPill } from '../../components';
import { useCurrentLocation } from '../../session';
import { REVIEW_GONE, REVIEW_STATES } from '../Reviews/reviewLabels';
import { MainAction } from './MainAction';
import { ReplySection } from './ReplySection';
import { ReviewCard } from './ReviewCard';

/** Route params: `{reviewId}`, a review of the current location. */
export function ReviewDetailScreen() {
  const { reviewId } = useRoute().params;
  const location = useCurrentLocation();
  const reviewQuery = useReview(location.id, reviewId);
  const review = reviewQuery.error?.isGone ? undefined : reviewQuery.data;
  useMarkReviewRead(location.id, review?.id);

  return (
    <Screen
      title="Review"
      headerAccessory={review && <StatusPill {...REVIEW_STATES[review.state]} />}
      updatedAt={reviewQuery.dataUpdatedAt}
      onRefresh={() => reviewQuery.refetch()}
      footer={review && location.isOwner && <MainAction review={review} />}
    >
      <QueryContent
        query={reviewQuery}
        gone={REVIEW_GONE}
        skeleton={<CardSkeleton cardCount={2} lineCount={4} />}
      >
        {() => (
          <>
            <ReviewCard review={review} />
            <ReplySection review={review} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
