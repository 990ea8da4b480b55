import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

/** Returns the route's `topicFilter` and a function that removes it. A location switch does too. */
export function useTopicFilter(locationId) {
  const navigation = useNavigation();
  const topicFilter = useRoute().params?.topicFilter;
  const isOutdated = Boolean(topicFilter) && topicFilter.locationId !== locationId;
  const removeTopicFilter = useCallback(
    () => navigation.setParams({ topicFilter: undefined }),
    [navigation],
  );

  useEffect(() => {
    if (isOutdated) {
      removeTopicFilter();
    }
  }, [isOutdated, removeTopicFilter]);

  return [isOutdated ? undefined : topicFilter, removeTopicFilter];
}
