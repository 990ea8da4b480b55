import { formatCount, formatNumber } from '../../utils/text';

/** @param {import('../../api/loyaltyCard').Card} card */
export function formatReach({ recipientCount, holderCount }) {
  if (holderCount === 0) {
    return 'No card holders yet';
  }
  return `Reaches ${formatNumber(recipientCount)} of ${formatCount(holderCount, 'holder')}`;
}
