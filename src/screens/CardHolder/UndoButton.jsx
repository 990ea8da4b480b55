import PropTypes from 'prop-types';

import { Button } from '../../components';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { useIsOnline } from '../../utils/useIsOnline';

/** Undoes a history `item`. Absent once the member may no longer undo it. */
export function UndoButton({ item, actions, accessibilityLabel, tone }) {
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime();
  const isExpired = item.undoableUntil && Date.parse(item.undoableUntil) < currentTime;
  if (!item.canUndo || isExpired) {
    return null;
  }
  const needsConnection = !item.isQueued && !isOnline;
  return (
    <Button
      variant="text"
      tone={tone}
      label="Undo"
      aria-label={accessibilityLabel}
      accessibilityHint={needsConnection ? 'Needs a connection' : undefined}
      isDisabled={needsConnection}
      isLoading={actions.undoingEventId === item.id}
      onPress={() => actions.undoItem(item)}
    />
  );
}

UndoButton.propTypes = {
  item: PropTypes.object.isRequired,
  actions: PropTypes.object.isRequired,
  accessibilityLabel: PropTypes.string.isRequired,
  tone: PropTypes.string,
};
