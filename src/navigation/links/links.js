/**
 * An item to open. An alert's data has this shape, and `parseLinkUrl` builds it from a URL.
 *
 * @typedef {{type: keyof ROUTES_BY_LINK_TYPE, locationId: string, id: ?string}} Link
 */

const buildTabRoute = (screen, params) => ({ name: 'Tabs', params: { screen, params } });

/** For each type, the stack that shows the item above its list. */
const ROUTES_BY_LINK_TYPE = {
  review: (reviewId) => [buildTabRoute('Reviews'), { name: 'ReviewDetail', params: { reviewId } }],
  review_batch: () => [buildTabRoute('Reviews', { filter: 'needs_reply' })],
  feedback: (caseId) => [buildTabRoute('Feedback'), { name: 'FeedbackDetail', params: { caseId } }],
  weekly_summary: (summaryId) => [
    { name: 'Tabs' },
    { name: 'WeeklySummary', params: { summaryId } },
  ],
};

const LINK_TYPES_BY_PATH = new Map([
  ['reviews', 'review_batch'],
  ['reviews/:id', 'review'],
  ['feedback/:id', 'feedback'],
  ['summaries/:id', 'weekly_summary'],
]);

// In Expo Go, an app's path follows `/--/` instead of its scheme.
const LINK_URL_PATTERN =
  /(?:^dinewick:\/+|\/--\/)locations\/([\w-]+)\/(\w+)(?:\/([\w-]+))?\/?(?:[?#].*)?$/i;

/** False for the data of a notification that a newer server or another sender wrote. */
export function isLink(data) {
  return Object.hasOwn(ROUTES_BY_LINK_TYPE, data?.type);
}

/** @returns {Link | undefined} */
export function parseLinkUrl(url) {
  const [, locationId, collection, id = null] = url.match(LINK_URL_PATTERN) ?? [];
  const type = LINK_TYPES_BY_PATH.get(id ? `${collection}/:id` : collection);
  return type && { type, locationId, id };
}

/** @param {Link} link */
export function buildLinkRoutes({ type, id }) {
  return ROUTES_BY_LINK_TYPE[type](id);
}
