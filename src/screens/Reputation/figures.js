import dayjs from 'dayjs';

import { formatAverage, formatCount } from '../../utils/text';

const MIN_RATING = 1;
const MAX_RATING = 5;
/** The axis spans at least 1 star, so that a change of a tenth is not exaggerated. */
const MIN_AXIS_RANGE = 1;
/** The chart clips a point that lies on its bottom edge. */
const BOTTOM_MARGIN_IN_STEPS = 0.2;

/** Formats a "YYYY-MM" `month` with a Day.js `template`. */
export function formatMonth(month, template = 'MMMM YYYY') {
  return dayjs(`${month}-15`).format(template);
}

/** @param {import('../../api/reputation').MonthlyStat} month */
export function describeMonth({ avgRating, reviewCount }) {
  return reviewCount === 0
    ? 'No reviews'
    : `${formatAverage(avgRating)} average · ${formatCount(reviewCount, 'review')}`;
}

/** Returns the y-axis labels, lowest first: half stars down to 3, and whole stars for a wider range. */
export function getAxisValues(ratings) {
  const lowestRating = Math.min(...ratings);
  const step = lowestRating - 0.5 * BOTTOM_MARGIN_IN_STEPS >= 3 ? 0.5 : 1;
  const valueBelowLowest = Math.floor(lowestRating / step - BOTTOM_MARGIN_IN_STEPS) * step;
  const minimum = Math.min(valueBelowLowest, MAX_RATING - MIN_AXIS_RANGE);
  const labelCount = (MAX_RATING - minimum) / step + 1;
  return Array.from({ length: labelCount }, (_, index) => minimum + index * step);
}

/** The line below MIN_RATING is only a margin, so its label is blank. */
export function formatAxisLabel(value) {
  return value < MIN_RATING ? ' ' : value.toFixed(1);
}

/**
 * Returns the peer average of each month. A line needs two points, so an average that exists only
 * for the current month is drawn across the chart.
 *
 * @param {import('../../api/reputation').MonthlyStat[]} months
 */
export function getPeerLineValues(months) {
  const hasHistory = months.at(-2).peerAvg !== null;
  return months.map((month) => (hasHistory ? month : months.at(-1)).peerAvg);
}
