import dayjs from 'dayjs';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';

import inputRules from '../../api/inputRules.json';
import { Button, Icon, Notice, Stepper, Text } from '../../components';
import { formatCount } from '../../utils/text';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { useStyles } from './styles';
import { UndoButton } from './UndoButton';

const AMOUNT_LIMITS = inputRules.StampInput.amount;
const RECENT_STAMP_MINUTES = 10;

function describeAction({ item, hasEarnedReward }) {
  if (item.type === 'redeem') {
    return item.isUndone ? 'Reward given back' : 'Reward redeemed';
  }
  const stamps = formatCount(item.amount, 'stamp');
  if (item.isUndone) {
    return `${stamps} taken back`;
  }
  return hasEarnedReward ? `${stamps} added. Reward earned!` : `${stamps} added`;
}

function LastAction({ actions }) {
  const styles = useStyles();
  const { item } = actions.lastAction;
  const message = describeAction(actions.lastAction);
  useAnnouncement(message);

  return (
    <View style={styles.lastAction}>
      <Icon name={item.isUndone ? 'arrow-undo' : 'checkmark-circle'} color="success" />
      <Text variant="label" color="success" style={styles.lastActionText}>
        {message}
      </Text>
      <UndoButton
        item={item}
        actions={actions}
        accessibilityLabel="Undo last action"
        tone="success"
      />
    </View>
  );
}

LastAction.propTypes = { actions: PropTypes.object.isRequired };

function RecentStampNotice({ lastStampedAt }) {
  const minuteCount = dayjs(useCurrentTime()).diff(lastStampedAt, 'minute');
  if (minuteCount >= RECENT_STAMP_MINUTES) {
    return null;
  }
  const age = minuteCount < 1 ? 'a moment' : formatCount(minuteCount, 'minute');
  return <Notice tone="warning" icon="time-outline" message={`Already stamped ${age} ago`} />;
}

RecentStampNotice.propTypes = { lastStampedAt: PropTypes.string.isRequired };

/** The stamp button is the last row, so that it does not move when rows appear above it. */
export function StampFooter({ actions, lastStampedAt, onScanNext }) {
  const styles = useStyles();
  const [amount, setAmount] = useState(AMOUNT_LIMITS.minimum);

  function handleStamp() {
    setAmount(AMOUNT_LIMITS.minimum);
    actions.addStamps(amount);
  }

  return (
    <>
      {actions.lastAction && <LastAction key={actions.lastAction.clientId} actions={actions} />}
      {!actions.lastAction && lastStampedAt && <RecentStampNotice lastStampedAt={lastStampedAt} />}
      {actions.hasActed && (
        <Button label="Scan next card" icon="scan" variant="tonal" isCompact onPress={onScanNext} />
      )}
      <View style={styles.stampRow}>
        <Stepper {...AMOUNT_LIMITS} unit="stamps" value={amount} onChange={setAmount} />
        <Button
          label={`+${formatCount(amount, 'stamp')}`}
          onPress={handleStamp}
          style={styles.stampButton}
        />
      </View>
    </>
  );
}

StampFooter.propTypes = {
  actions: PropTypes.object.isRequired,
  lastStampedAt: PropTypes.string,
  onScanNext: PropTypes.func.isRequired,
};
