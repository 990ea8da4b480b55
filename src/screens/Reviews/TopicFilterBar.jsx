import PropTypes from 'prop-types';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon, Text } from '../../components';
import { TONES, useTheme } from '../../theme';
import { TOPIC_KINDS, TOPIC_LABELS } from '../../utils/topics';
import { useStyles } from './styles';

/** Replaces the state filters while the list is filtered to a topic. A tap removes the chip. */
export function TopicFilterBar({ topic, kind, onRemove }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label: kindLabel, tone, icon } = TOPIC_KINDS[kind];
  const { color, container } = TONES[tone];
  return (
    <View style={styles.topicBar}>
      <View style={styles.topicBarContent}>
        <TouchableRipple
          role="button"
          aria-label={`Remove filter: ${TOPIC_LABELS[topic]}, ${kindLabel}`}
          onPress={onRemove}
          borderless
          style={[styles.topicChip, { backgroundColor: colors[container] }]}
        >
          <View style={styles.topicChipContent}>
            <Icon name={icon} size={15} color={color} />
            <Text variant="label" color={color} style={styles.topicChipLabel}>
              {`${TOPIC_LABELS[topic]} · ${kindLabel}`}
            </Text>
            <Icon name="close-circle" size={20} color={color} />
          </View>
        </TouchableRipple>
        <Text variant="caption">Last 90 days</Text>
      </View>
    </View>
  );
}

TopicFilterBar.propTypes = {
  topic: PropTypes.oneOf(Object.keys(TOPIC_LABELS)).isRequired,
  kind: PropTypes.oneOf(Object.keys(TOPIC_KINDS)).isRequired,
  onRemove: PropTypes.func.isRequired,
};
