import PropTypes from 'prop-types';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Text } from '../../components';
import { TONES, useTheme } from '../../theme';
import { formatCount, formatNumber, joinLabelParts } from '../../utils/text';
import { TOPIC_KINDS, TOPIC_LABELS } from '../../utils/topics';
import { useStyles } from './styles';

/** A topic with its count, and a bar that is full at `maxMentions`. `detail` is a line below. */
export function TopicRow({ topic, kind, mentions, maxMentions, detail, onPress, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label: kindLabel, tone } = TOPIC_KINDS[kind];
  const { color, container } = TONES[tone];
  const spokenLabel = joinLabelParts(
    TOPIC_LABELS[topic],
    kindLabel,
    formatCount(mentions, 'review'),
    detail,
  );
  return (
    <TouchableRipple role="button" aria-label={spokenLabel} onPress={onPress}>
      <View style={[styles.topicRow, style]}>
        <View style={styles.topicTexts}>
          <Text variant={detail ? 'bodyStrong' : 'label'} style={styles.topicLabel}>
            {TOPIC_LABELS[topic]}
          </Text>
          <Text variant="caption">
            {detail ? formatCount(mentions, 'review') : formatNumber(mentions)}
          </Text>
        </View>
        <View style={[styles.bar, { backgroundColor: colors[container] }]}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * mentions) / maxMentions}%`, backgroundColor: colors[color] },
            ]}
          />
        </View>
        {detail && (
          <Text variant="caption" align="left">
            {detail}
          </Text>
        )}
      </View>
    </TouchableRipple>
  );
}

TopicRow.propTypes = {
  topic: PropTypes.oneOf(Object.keys(TOPIC_LABELS)).isRequired,
  kind: PropTypes.oneOf(Object.keys(TOPIC_KINDS)).isRequired,
  mentions: PropTypes.number.isRequired,
  maxMentions: PropTypes.number.isRequired,
  detail: PropTypes.string,
  onPress: PropTypes.func.isRequired,
  style: PropTypes.any,
};
