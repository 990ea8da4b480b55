import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';

import { Avatar, Icon, IconTile, ListCard, ListRow, Text } from '../../components';
import { useCurrentLocation } from '../../session';
import { toLocalTime } from '../../utils/dates';
import { formatRating } from '../../utils/text';
import { useStyles } from './styles';

function Rating({ value, isEditable = false }) {
  const styles = useStyles();
  return (
    <View style={styles.rating}>
      <Icon name="star" size={15} color="star" />
      <Text variant="subheading" aria-label={formatRating(value)} style={styles.ratingValue}>
        {value.toFixed(1)}
      </Text>
      <View style={styles.chevron}>
        {isEditable && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
      </View>
    </View>
  );
}

Rating.propTypes = { value: PropTypes.number.isRequired, isEditable: PropTypes.bool };

/** `peers`, highest rated first, with the location's own row at its rank. */
export function PeerRanking({ peers, ownRating }) {
  const navigation = useNavigation();
  const { name: locationName, timezone, isOwner } = useCurrentLocation();

  const rows = peers.map((peer) => {
    const subtitle = `Entered ${toLocalTime(peer.enteredAt, timezone).format('D MMM YYYY')}`;
    return (
      <ListRow
        key={peer.id}
        leading={<Avatar name={peer.name} />}
        title={peer.name}
        subtitle={subtitle}
        aria-label={`${peer.name}, ${formatRating(peer.rating)}, ${subtitle}`}
        trailing={<Rating value={peer.rating} isEditable={isOwner} />}
        onPress={isOwner ? () => navigation.navigate('PeerEditor', { peer }) : undefined}
      />
    );
  });
  if (ownRating) {
    rows.splice(
      peers.filter(({ rating }) => rating > ownRating).length,
      0,
      <ListRow
        key="own"
        leading={<IconTile icon="storefront-outline" size="medium" isFilled />}
        title={locationName}
        subtitle="Your Google rating"
        trailing={<Rating value={ownRating} />}
      />,
    );
  }

  return (
    <>
      <ListCard>{rows}</ListCard>
      <Text variant="caption">
        {isOwner
          ? 'These ratings don’t update by themselves. Check them on Google Maps now and then, and tap one to change it.'
          : 'An owner entered these ratings from Google Maps.'}
      </Text>
    </>
  );
}

PeerRanking.propTypes = { peers: PropTypes.array.isRequired, ownRating: PropTypes.number };
