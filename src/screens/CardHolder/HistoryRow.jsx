import PropTypes from 'prop-types';

import { ListRow, StatusPill } from '../../components';
import { useCurrentLocation } from '../../session';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { useStyles } from './styles';
import { UndoButton } from './UndoButton';

function describeItem({ type, amount, rewardsEarned, undoneType, isQueued }) {
  const stamps = formatCount(amount, 'stamp');
  if (type === 'undo') {
    const title = undoneType === 'redeem' ? 'Reward given back' : `${stamps} taken back`;
    return { title, icon: 'arrow-undo-outline', tone: 'neutral' };
  }
  if (type === 'redeem') {
    return { title: 'Reward redeemed', icon: 'gift-outline', tone: 'success' };
  }
  if (isQueued) {
    return { title: stamps, icon: 'cloud-upload-outline', tone: 'info' };
  }
  const rewards = rewardsEarned > 0 ? ` · ${formatCount(rewardsEarned, 'reward')} earned` : '';
  return { title: stamps + rewards, icon: 'add', tone: 'primary' };
}

/** `item` is a StampEvent, or an unsent entry in that shape with `isQueued`. */
export function HistoryRow({ item, actions }) {
  const styles = useStyles();
  const { timezone } = useCurrentLocation();
  const { title, icon, tone } = describeItem(item);
  const time = formatDateTime(item.at, timezone);
  return (
    <ListRow
      icon={icon}
      tone={item.isUndone ? 'neutral' : tone}
      title={title}
      subtitle={`${time} · ${item.isQueued ? 'Waiting to send' : item.memberName}`}
      style={!item.isUndone && styles.historyRow}
      trailing={
        item.isUndone ? (
          <StatusPill label="Undone" tone="neutral" />
        ) : (
          <UndoButton item={item} actions={actions} accessibilityLabel={`Undo ${title}, ${time}`} />
        )
      }
    />
  );
}

HistoryRow.propTypes = { item: PropTypes.object.isRequired, actions: PropTypes.object.isRequired };
