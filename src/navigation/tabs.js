import { useLocationCounts } from '../api/member';
import { FeedbackScreen } from '../screens/Feedback';
import { LoyaltyScreen } from '../screens/Loyalty';
import { ReputationScreen } from '../screens/Reputation';
import { ReviewsScreen } from '../screens/Reviews';
import { useQueuedStampCount } from '../stamp-queue';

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
  {
    name: 'Loyalty',
    component: LoyaltyScreen,
    icon: 'gift',
    useBadgeCount: useQueuedStampCount,
    badgeLabel: 'not sent',
  },
  { name: 'Reputation', component: ReputationScreen, icon: 'stats-chart' },
];
