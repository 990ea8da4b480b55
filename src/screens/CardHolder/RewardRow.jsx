import { randomUUID } from 'expo-crypto';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useRedeemReward } from '../../api/loyaltyHolders';
import { Button, Icon, showErrorToast, Text } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { formatCount } from '../../utils/text';
import { useIsOnline } from '../../utils/useIsOnline';
import { useStyles } from './styles';

const DOUBLE_TAP_WINDOW_MS = 1_500;

/**
 * Returns the `clientId` of the next redemption. It changes only some time after `history` shows
 * it as used, so that a double tap, or a retry after a lost response, repeats the same request.
 */
function useRedemptionClientId(history) {
  const [clientId, setClientId] = useState(randomUUID);
  const isUsed = history.some((item) => item.clientId === clientId);
  useEffect(() => {
    if (!isUsed) {
      return undefined;
    }
    const timer = setTimeout(() => setClientId(randomUUID()), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [isUsed]);
  return clientId;
}

export function RewardRow({ holder, rewardCount, history, hasUnsentEntries, onRedeemed }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const redeemReward = useRedeemReward(holder);
  const clientId = useRedemptionClientId(history);
  const hasReward = rewardCount > 0;
  const color = hasReward ? 'success' : 'onSurfaceVariant';

  function handleRedeem() {
    redeemReward.mutate(clientId, {
      onSuccess() {
        haptics.playReward();
        onRedeemed(clientId);
      },
      onError: showErrorToast,
    });
  }

  return (
    <View style={[styles.rewardRow, hasReward && styles.rewardRowAvailable]}>
      <View style={styles.rewardLabel}>
        <Icon name={hasReward ? 'gift' : 'gift-outline'} size={22} color={color} />
        <View style={styles.rewardTexts}>
          <Text variant="subheading" color={color}>
            {formatCount(rewardCount, 'reward')}
          </Text>
          {hasReward && !isOnline && (
            <Text variant="caption" color={color}>
              Not while offline
            </Text>
          )}
        </View>
      </View>
      <Button
        label="Redeem reward"
        tone="success"
        isCompact
        isDisabled={!hasReward || !isOnline}
        // The server may not have the stamp that earns the reward yet.
        isLoading={redeemReward.isPending || (hasReward && isOnline && hasUnsentEntries)}
        onPress={handleRedeem}
        style={styles.redeemButton}
      />
    </View>
  );
}

RewardRow.propTypes = {
  holder: PropTypes.object.isRequired,
  rewardCount: PropTypes.number.isRequired,
  history: PropTypes.array.isRequired,
  hasUnsentEntries: PropTypes.bool.isRequired,
  onRedeemed: PropTypes.func.isRequired,
};
