import PropTypes from 'prop-types';
import { View } from 'react-native';

import { SectionLabel, Text } from '../../components';
import { useCurrentLocation } from '../../session';
import { formatDay } from '../../utils/dates';
import { TOPIC_KINDS } from '../../utils/topics';
import { useStyles } from './styles';
import { TopicRow } from './TopicRow';

const SUMMARY_TOPIC_COUNT = 3;
const EMPTY_MESSAGES = { praise: 'No praise mentioned', improve: 'No complaints mentioned' };

/** A quotation is one clause, so an ellipsis marks one that starts inside a sentence. */
function formatQuotation(quotation) {
  return `“${/^\p{Ll}/u.test(quotation) ? '…' : ''}${quotation}”`;
}

/** The `topics` of one `kind`: the top three, or with `isDetailed` all of them with a quotation. */
export function TopicList({ topics, kind, isDetailed = false, onSelect }) {
  const styles = useStyles();
  const { timezone } = useCurrentLocation();
  const { label, tone } = TOPIC_KINDS[kind];
  const matches = topics.filter((topic) => topic.kind === kind);
  const insetStyle = !isDetailed && styles.columnInset;

  return (
    <View>
      <SectionLabel color={tone} style={[styles.topicHeading, insetStyle]}>
        {label}
      </SectionLabel>
      {matches.length === 0 && (
        <Text variant="caption" style={[styles.topicRow, insetStyle]}>
          {EMPTY_MESSAGES[kind]}
        </Text>
      )}
      {(isDetailed ? matches : matches.slice(0, SUMMARY_TOPIC_COUNT)).map(
        ({ topic, mentions, quotation, quotedAt }) => (
          <TopicRow
            key={topic}
            topic={topic}
            kind={kind}
            mentions={mentions}
            maxMentions={matches[0].mentions}
            detail={
              isDetailed
                ? `${formatQuotation(quotation)} · ${formatDay(quotedAt, timezone)}`
                : undefined
            }
            onPress={() => onSelect(topic, kind)}
            style={insetStyle}
          />
        ),
      )}
    </View>
  );
}

TopicList.propTypes = {
  topics: PropTypes.array.isRequired,
  kind: PropTypes.oneOf(Object.keys(TOPIC_KINDS)).isRequired,
  isDetailed: PropTypes.bool,
  onSelect: PropTypes.func.isRequired,
};
