import PropTypes from 'prop-types';
import { View } from 'react-native';

import { Card, StatusPill, Text } from '../../components';
import { useCurrentLocation } from '../../session';
import { formatDateTime } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/text';
import { useStyles } from './styles';

const UPDATE_STATUSES = {
  queued: { label: 'Sending', tone: 'info', icon: 'time' },
  sent: { label: 'Sent', tone: 'success', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'error', icon: 'alert-circle' },
};

function describeDelivery({ status, deliveredCount, recipientCount }) {
  if (status === 'failed') {
    return 'It reached nobody, so it doesn’t count towards the 24 hours';
  }
  if (recipientCount === 0) {
    return 'Shown on guests’ cards';
  }
  return `Reached ${formatNumber(deliveredCount)} of ${formatCount(recipientCount, 'holder')}`;
}

/** @param {{update: import('../../api/loyaltyCard').CardUpdate}} props */
export function PastUpdate({ update }) {
  const styles = useStyles();
  const { timezone } = useCurrentLocation();
  return (
    <Card style={styles.pastUpdate}>
      <View style={styles.pastUpdateHeader}>
        <Text variant="subheading" style={styles.pastUpdateTitle}>
          {update.title}
        </Text>
        <StatusPill {...UPDATE_STATUSES[update.status]} />
      </View>
      <Text>{update.body}</Text>
      <Text variant="caption">{`${formatDateTime(update.sentAt, timezone)} · ${describeDelivery(update)}`}</Text>
    </Card>
  );
}

PastUpdate.propTypes = { update: PropTypes.object.isRequired };
