import PropTypes from 'prop-types';
import { View } from 'react-native';

import { getInitials } from '../../../utils/text';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

/** The initials of `name`, or a person icon when it has none. */
export function Avatar({ name }) {
  const styles = useStyles();
  const initials = getInitials(name ?? '');
  if (!initials) {
    return <IconTile icon="person" size="medium" />;
  }
  return (
    <View style={styles.avatar} aria-hidden>
      <Text variant="subheading" color="primary" allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

Avatar.propTypes = { name: PropTypes.string };
