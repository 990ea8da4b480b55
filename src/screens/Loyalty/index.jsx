import { useNavigation } from '@react-navigation/native';

import { useCard } from '../../api/loyaltyCard';
import { Button, CardSkeleton, EmptyState, QueryContent, Screen, Skeleton } from '../../components';
import { useCurrentLocation } from '../../session';
import { radii } from '../../theme';
import { CardSummary } from './CardSummary';
import { QueueNotices } from './QueueNotices';

function NoCard() {
  const navigation = useNavigation();
  const { isOwner } = useCurrentLocation();
  if (!isOwner) {
    return (
      <EmptyState
        icon="gift-outline"
        title="No stamp card yet"
        message="Once an owner creates the card, you can scan and stamp here."
      />
    );
  }
  return (
    <EmptyState
      icon="gift-outline"
      title="No stamp card yet"
      message="Choose a reward and how many stamps earn it. Guests join by scanning a code, with no app to install."
      action={{
        label: 'Create stamp card',
        variant: 'filled',
        onPress: () => navigation.navigate('CardEditor'),
      }}
    />
  );
}

export function LoyaltyScreen() {
  const navigation = useNavigation();
  const cardQuery = useCard(useCurrentLocation().id);
  // Stamps can be queued even while the card has not loaded.
  const canScan = cardQuery.data !== null;

  return (
    <Screen
      updatedAt={cardQuery.dataUpdatedAt}
      onRefresh={() => cardQuery.refetch()}
      footer={
        canScan && <Button label="Scan" icon="scan" onPress={() => navigation.navigate('Scan')} />
      }
    >
      <QueueNotices />
      <QueryContent
        query={cardQuery}
        skeleton={
          <>
            <Skeleton height={232} radius={radii.card} />
            <CardSkeleton cardCount={2} lineCount={0} />
          </>
        }
      >
        {(card) => (card ? <CardSummary card={card} /> : <NoCard />)}
      </QueryContent>
    </Screen>
  );
}
