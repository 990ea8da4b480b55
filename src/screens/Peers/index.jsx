import { useNavigation } from '@react-navigation/native';

import { usePeers, useStats } from '../../api/reputation';
import { EmptyState, OnlineButton, QueryContent, Screen, Text } from '../../components';
import { useCurrentLocation } from '../../session';
import { PeerRanking } from './PeerRanking';

export function PeersScreen() {
  const navigation = useNavigation();
  const location = useCurrentLocation();
  const peersQuery = usePeers(location.id);
  const ownRating = useStats(location.id).data?.rating;
  const { items: peers, maxCount } = peersQuery.data ?? {};

  const footer =
    peers?.length < maxCount ? (
      <OnlineButton
        label="Add a business"
        icon="add"
        offlineReason="You can add a business once you’re back online."
        onPress={() => navigation.navigate('PeerEditor')}
      />
    ) : (
      <Text variant="caption" align="center">
        {`You can compare up to ${maxCount} businesses. Remove one to add another.`}
      </Text>
    );

  return (
    <Screen
      title="Similar businesses"
      updatedAt={peersQuery.dataUpdatedAt}
      onRefresh={() => peersQuery.refetch()}
      footer={location.isOwner && peers && footer}
    >
      <QueryContent query={peersQuery}>
        {({ items }) =>
          items.length > 0 ? (
            <PeerRanking peers={items} ownRating={ownRating} />
          ) : (
            <EmptyState
              icon="podium-outline"
              title="No similar businesses yet"
              message={
                location.isOwner
                  ? 'Add three or more that your guests also consider, each with its rating on Google Maps, to see where you stand.'
                  : 'An owner can add some to compare your rating with theirs.'
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
