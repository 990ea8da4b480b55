import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { findCachedEvent, useUndoEvent } from '../../api/loyaltyHolders';
import { showErrorToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useCurrentLocation } from '../../session';
import { useStampQueue } from '../../stamp-queue';

/**
 * Stamping and undoing for the card `code`. `lastAction` is the latest stamp or redemption made on
 * this screen, as `{clientId, hasEarnedReward, item}`, where `item` is its row of the history.
 */
export function useCounterActions(code, { card, balance, history }) {
  const locationId = useCurrentLocation().id;
  const { haptics } = useServices();
  const queue = useStampQueue();
  const queryClient = useQueryClient();
  const undoEvent = useUndoEvent(locationId);
  const [lastAction, setLastAction] = useState();
  const lastItem = lastAction && history.find((item) => item.clientId === lastAction.clientId);
  const isCelebrated = lastItem && !lastItem.isUndone && lastAction.hasEarnedReward;

  async function addStamps(amount) {
    const { clientId } = await queue.addEntry({ locationId, code, amount });
    const hasEarnedReward = balance !== undefined && balance.stamps + amount >= card.stampsRequired;
    setLastAction({ clientId, hasEarnedReward });
    if (hasEarnedReward) {
      haptics.playReward();
    } else {
      haptics.playStamp();
    }
  }

  async function undoItem({ id, clientId, isQueued }) {
    if (!isQueued) {
      await undoEvent.mutateAsync(id);
    } else if (!(await queue.undoEntry(clientId))) {
      // The entry left the queue after the last render: it was recorded, or undone by a first tap.
      const event = findCachedEvent(queryClient, locationId, code, clientId);
      if (event) {
        await undoEvent.mutateAsync(event.id);
      }
    }
  }

  return {
    lastAction: lastItem && { ...lastAction, item: lastItem },
    hasActed: lastAction !== undefined,
    celebrationKey: isCelebrated ? lastAction.clientId : undefined,
    undoingEventId: undoEvent.isPending ? undoEvent.variables : undefined,
    addStamps: (amount) => addStamps(amount).catch(showErrorToast),
    undoItem: (item) => undoItem(item).catch(showErrorToast),
    recordRedemption: (clientId) => setLastAction({ clientId, hasEarnedReward: false }),
  };
}
