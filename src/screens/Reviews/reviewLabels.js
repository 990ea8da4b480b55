export const ANONYMOUS_REVIEWER_NAME = 'A Google user';
export const RATING_ONLY_LABEL = 'Rating only';

/** The StatusPill of each review state. */
export const REVIEW_STATES = {
  needs_reply: { label: 'Needs reply', tone: 'warning', icon: 'time' },
  posting: { label: 'Posting', tone: 'info', icon: 'paper-plane' },
  published: { label: 'Published', tone: 'success', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'error', icon: 'alert-circle' },
};

export const REVIEW_GONE = {
  title: 'This review is no longer available',
  message: 'It was removed from Google, so there’s nothing left to answer.',
};
