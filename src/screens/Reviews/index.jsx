import { useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useGoogleConnection } from '../../api/googleConnection';
import { useLocationCounts } from '../../api/member';
import { usePrefetchReviews, useReviews } from '../../api/reviews';
import { FilterPills, PagedList, Screen } from '../../components';
import { useCurrentLocation } from '../../session';
import { GoogleConnectionNotice } from './GoogleConnectionNotice';
import { ReviewRow } from './ReviewRow';
import { TopicFilterBar } from './TopicFilterBar';
import { useTopicFilter } from './useTopicFilter';

const EMPTY_STATES = {
  all: {
    icon: 'star-outline',
    title: 'No reviews yet',
    message: 'New Google reviews show up here, each with a reply ready to send.',
  },
  needs_reply: {
    icon: 'checkmark-done-outline',
    tone: 'success',
    title: 'You’re all caught up',
    message: 'No review is waiting for a reply.',
  },
  published: {
    icon: 'chatbubble-outline',
    title: 'No published replies yet',
    message: 'Reviews move here once your reply is live on Google.',
  },
  topic: {
    icon: 'chatbubbles-outline',
    title: 'No reviews mention this',
    message: 'Remove the filter to see all your reviews.',
  },
};

const IMPORTING_EMPTY_STATE = {
  icon: 'cloud-download-outline',
  title: 'Your reviews are on their way',
  message: 'They’ll appear here as they arrive.',
};

export function ReviewsScreen() {
  const location = useCurrentLocation();
  const [filter, setFilter] = useState(useRoute().params?.filter ?? 'all');
  const [topicFilter, removeTopicFilter] = useTopicFilter(location.id);
  const params = topicFilter
    ? { filter: 'all', topic: topicFilter.topic, kind: topicFilter.kind }
    : { filter };
  const reviewsQuery = useReviews(location.id, params);
  const counts = useLocationCounts(location.id);
  const connectionStatus = useGoogleConnection(location.id).data?.status ?? 'connected';
  usePrefetchReviews(location.id, reviewsQuery.data?.pages[0].items);

  const renderItem = useCallback(
    ({ item }) => <ReviewRow {...item} timezone={location.timezone} />,
    [location.timezone],
  );

  const filterOptions = [
    { value: 'all', label: 'All' },
    { value: 'needs_reply', label: 'Needs reply', count: counts?.needsReplyCount },
    { value: 'published', label: 'Published' },
  ];
  const toolbar = topicFilter ? (
    <TopicFilterBar topic={params.topic} kind={params.kind} onRemove={removeTopicFilter} />
  ) : (
    <FilterPills options={filterOptions} value={filter} onChange={setFilter} />
  );
  const emptyState = EMPTY_STATES[topicFilter ? 'topic' : filter];

  return (
    <Screen isScrollable={false} updatedAt={reviewsQuery.dataUpdatedAt} toolbar={toolbar}>
      <PagedList
        key={Object.values(params).join()}
        query={reviewsQuery}
        renderItem={renderItem}
        header={
          connectionStatus !== 'connected' && <GoogleConnectionNotice status={connectionStatus} />
        }
        empty={connectionStatus === 'importing' ? IMPORTING_EMPTY_STATE : emptyState}
      />
    </Screen>
  );
}
