import PropTypes from 'prop-types';
import { View } from 'react-native';

import { Avatar } from '../../atoms/Avatar/Avatar';
import { Stars } from '../../atoms/Stars/Stars';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

/** The author and rating of a review or feedback case. `accessory` wraps when space runs out. */
export function GuestHeader({ name, fallbackName, rating, time, accessory, isUnread = false }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View>
        <Avatar name={name} />
        {isUnread && <View style={styles.unreadDot} />}
      </View>
      <View style={styles.content}>
        <View style={styles.author}>
          <Text variant="subheading" align="left">
            {name ?? fallbackName}
          </Text>
          <View style={styles.rating}>
            <Stars rating={rating} />
            {time}
          </View>
        </View>
        {accessory}
      </View>
    </View>
  );
}

GuestHeader.propTypes = {
  name: PropTypes.string,
  fallbackName: PropTypes.string,
  rating: PropTypes.number.isRequired,
  time: PropTypes.node,
  accessory: PropTypes.node,
  isUnread: PropTypes.bool,
};
