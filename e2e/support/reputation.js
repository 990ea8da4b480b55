/** Steps and test data for the Reputation tab. */
const dayjs = require('dayjs');

const { getButton } = require('./app');
const { callApi } = require('./backend');

/** Returns a day in the middle of an earlier month, which no timezone moves to another month. */
function getMidMonth(monthCountAgo) {
  return dayjs().date(15).subtract(monthCountAgo, 'month');
}

/** Returns one Google review per entry of `ratings`, created `monthCountAgo` months ago. */
function buildMonthReviews(monthCountAgo, ratings) {
  return ratings.map((stars) => ({ stars, createdAt: getMidMonth(monthCountAgo).toISOString() }));
}

function addPeer(location, owner, name, rating) {
  return callApi('POST', `/locations/${location.id}/peers`, { name, rating }, owner.token);
}

function openTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

async function openReplyStyle(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Reply style/).click();
}

module.exports = { addPeer, buildMonthReviews, getMidMonth, openReplyStyle, openTab };
