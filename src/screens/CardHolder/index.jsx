import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';

import { CardSkeleton, EmptyState, PagedList, Screen, SectionLabel } from '../../components';
import { useCurrentLocation } from '../../session';
import { CARD_NOT_FOUND, formatCode } from '../../utils/cardCodes';
import { useIsOnline } from '../../utils/useIsOnline';
import { QueuePill } from '../Loyalty/QueuePill';
import { RefusedEntryNotices } from '../Loyalty/RefusedEntryNotices';
import { BalanceCard, UnknownBalanceCard } from './BalanceCard';
import { HistoryRow } from './HistoryRow';
import { OwnerMenu } from './OwnerMenu';
import { RewardRow } from './RewardRow';
import { StampFooter } from './StampFooter';
import { useStyles } from './styles';
import { useCounterActions } from './useCounterActions';
import { useHolderState } from './useHolderState';

const TITLE = 'Card holder';
const NO_HISTORY = {
  icon: 'time-outline',
  title: 'No stamps yet',
  message: 'Every stamp and reward is listed here, with who gave it.',
};

/** Route params: `{code}`, a normalized card code. The card need not be known to this phone. */
export function CardHolderScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { code } = useRoute().params;
  const location = useCurrentLocation();
  const isOnline = useIsOnline();
  const holderState = useHolderState(code);
  const actions = useCounterActions(code, holderState);
  const { holder, holderQuery, eventsQuery, card, balance, entries, history } = holderState;
  const openScanner = () => navigation.popTo('Scan');

  if (holder === null) {
    return (
      <Screen title={TITLE}>
        <RefusedEntryNotices code={code} />
        <EmptyState
          icon="help-circle-outline"
          tone="warning"
          title={CARD_NOT_FOUND}
          message={`${formatCode(code)} isn’t a card of ${location.name}. The code may be mistyped, or the card was deleted.`}
          action={{ label: 'Scan again', icon: 'scan', variant: 'filled', onPress: openScanner }}
        />
      </Screen>
    );
  }

  const header = (
    <>
      <RefusedEntryNotices code={code} />
      {balance ? (
        <>
          <BalanceCard
            holder={holder}
            card={card}
            stamps={balance.stamps}
            celebrationKey={actions.celebrationKey}
          />
          <RewardRow
            holder={holder}
            rewardCount={balance.rewardsAvailable}
            history={history}
            hasUnsentEntries={entries.length > 0}
            onRedeemed={actions.recordRedemption}
          />
        </>
      ) : (
        <UnknownBalanceCard code={code} name={holder?.name} entries={entries} />
      )}
      <SectionLabel style={styles.historyLabel}>History</SectionLabel>
    </>
  );

  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      updatedAt={holderQuery.dataUpdatedAt}
      headerAccessory={
        <View style={styles.accessory}>
          {/* Online, the pill would flash at every stamp. */}
          {!isOnline && <QueuePill />}
          {holder && location.isOwner && <OwnerMenu holder={holder} />}
        </View>
      }
      footer={
        <StampFooter
          actions={actions}
          lastStampedAt={holderState.lastStampedAt}
          onScanNext={openScanner}
        />
      }
    >
      <PagedList
        isGrouped
        query={holder ? eventsQuery : holderQuery}
        items={history}
        header={header}
        renderItem={({ item }) => <HistoryRow item={item} actions={actions} />}
        empty={NO_HISTORY}
        skeleton={<CardSkeleton cardCount={2} lineCount={0} />}
        onRefresh={holderState.refresh}
      />
    </Screen>
  );
}
