import PropTypes from 'prop-types';
import { View } from 'react-native';

import { Card, StampDots, Text } from '../../components';
import { countStamps } from '../../stamp-queue';
import { formatCode } from '../../utils/cardCodes';
import { formatCount } from '../../utils/text';
import { useIsOnline } from '../../utils/useIsOnline';
import { Celebration } from './Celebration';
import { useStyles } from './styles';

/** A new `celebrationKey` plays the celebration. */
export function BalanceCard({ holder, card, stamps, celebrationKey }) {
  const styles = useStyles();
  const { stampsRequired, rewardName } = card;
  // `stamps` can exceed a lowered `stampsRequired`, which applies at the next stamp.
  const missingStampCount = Math.max(stampsRequired - stamps, 1);

  return (
    <Card style={styles.balanceCard}>
      <View style={styles.balanceHeader}>
        <View style={styles.name}>
          <Text variant="title" align="left" role="heading">
            {holder.name}
          </Text>
          <Text variant="caption">{formatCode(holder.code)}</Text>
        </View>
        <Text variant="label" color="onSurfaceVariant" aria-hidden>
          <Text variant="title" color="primary">
            {stamps}
          </Text>
          {` / ${stampsRequired}`}
        </Text>
      </View>
      <StampDots
        dotCount={stampsRequired}
        filledCount={stamps}
        label={`${stamps} of ${stampsRequired} stamps`}
      />
      <Text variant="caption" align="left">
        {`${formatCount(missingStampCount, 'more stamp')} to earn `}
        <Text variant="label">{rewardName}</Text>
      </Text>
      {celebrationKey && <Celebration key={celebrationKey} rewardName={rewardName} />}
    </Card>
  );
}

BalanceCard.propTypes = {
  holder: PropTypes.object.isRequired,
  card: PropTypes.object.isRequired,
  stamps: PropTypes.number.isRequired,
  celebrationKey: PropTypes.string,
};

/** Replaces BalanceCard while the holder or the location's card has not loaded. */
export function UnknownBalanceCard({ code, name, entries }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const stampCount = countStamps(entries);
  return (
    <Card style={styles.balanceCard}>
      <View style={styles.balanceHeader}>
        <Text variant="title" align="left" role="heading" style={styles.name}>
          {name ?? `Card ${formatCode(code)}`}
        </Text>
        {stampCount > 0 && (
          <Text
            variant="title"
            color="primary"
            aria-label={`${formatCount(stampCount, 'stamp')} waiting to send`}
          >
            {`+${stampCount}`}
          </Text>
        )}
      </View>
      <Text color="onSurfaceVariant">
        {isOnline
          ? 'The guest’s total hasn’t loaded yet. You can stamp the card without it.'
          : 'You can stamp this card now. The guest’s total appears once you’re back online.'}
      </Text>
    </Card>
  );
}

UnknownBalanceCard.propTypes = {
  code: PropTypes.string.isRequired,
  name: PropTypes.string,
  entries: PropTypes.array.isRequired,
};
