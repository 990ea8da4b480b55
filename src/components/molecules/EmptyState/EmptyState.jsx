import PropTypes from 'prop-types';
import { View } from 'react-native';

import { TONES } from '../../../theme';
import { Button } from '../../atoms/Button/Button';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

/** The placeholder for absent content. `action` holds the props of its optional Button. */
export function EmptyState({ icon, tone, title, message, action }) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.texts}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {action && <Button variant="tonal" style={styles.action} {...action} />}
    </View>
  );
}

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(Object.keys(TONES)),
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  action: PropTypes.object,
};
