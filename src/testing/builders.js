export const RIVERSIDE = { id: 'l1', name: 'Olivo Riverside', timezone: 'Europe/London' };
export const UPTOWN = { id: 'l2', name: 'Olivo Uptown', timezone: 'America/New_York' };

/** A member with `role` at each of `locations`. */
export function buildMember({ role = 'owner', locations = [RIVERSIDE], ...fields } = {}) {
  return {
    id: 'm1',
    email: 'sofia@example.com',
    displayName: 'Sofia Rossi',
    locations,
    locationRoles: Object.fromEntries(locations.map(({ id }) => [id, role])),
    prefs: { newReview: true, newFeedback: true, weekly: true },
    ...fields,
  };
}

export function buildReview(fields) {
  return {
    id: 'r1',
    locationId: RIVERSIDE.id,
    reviewerName: 'Maya Keller',
    stars: 4,
    text: 'Lovely risotto, but a long wait.',
    translatedText: null,
    createdAt: '2027-01-11T13:48:00Z',
    editedAt: null,
    state: 'needs_reply',
    suggestion: 'Thank you, Maya!',
    suggestionCount: 0,
    reply: null,
    repliedAt: null,
    isReplyInModeration: false,
    pendingReply: null,
    error: null,
    version: 1,
    topics: [],
    ...fields,
  };
}

export function buildReviewRow({ id, reviewerName, stars, text, createdAt, state }) {
  return { id, reviewerName, stars, snippet: text, createdAt, state, isUnread: false };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
