import { useLocationCounts } from '../api/member';
import { FeedbackScreen } from '../screens/Feedback';
import { ReputationScreen } from '../screens/Reputation';
import { ReviewsScreen } from '../screens/Reviews';

/**
 * The tabs, in order. `icon` is an Ionicon that has an `-outline` variant. A tab with a badge adds
 * the hook `useBadgeCount(locationId)` and `badgeLabel`, which screen readers say after the count.
 */
export const TABS = [
  {
    name: 'Reviews',
    component: ReviewsScreen,
    icon: 'star',
    useBadgeCount: (locationId) => useLocationCounts(locationId)?.needsReplyCount,
    badgeLabel: 'to answer',
  },
  {
    name: 'Feedback',
    component: FeedbackScreen,
    icon: 'chatbubble-ellipses',
    useBadgeCount: (locationId) => useLocationCounts(locationId)?.openCaseCount,
    badgeLabel: 'open',
  },
  { name: 'Reputation', component: ReputationScreen, icon: 'stats-chart' },
];
