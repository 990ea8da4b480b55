/** The notification toggles. `name` is the key in the member's `prefs`. */
export const ALERT_PREFS = [
  {
    name: 'newReview',
    icon: 'star-outline',
    title: 'New review',
    subtitle: 'When a guest posts on Google',
  },
  {
    name: 'newFeedback',
    icon: 'chatbubble-ellipses-outline',
    title: 'New feedback',
    subtitle: 'When a guest writes privately',
  },
  {
    name: 'weekly',
    icon: 'calendar-outline',
    title: 'Weekly summary',
    subtitle: 'Mondays at 09:00, also by email',
  },
];
