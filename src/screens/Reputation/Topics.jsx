import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, Card, ListCard, ListRow, Sheet, Text } from '../../components';
import { useCurrentLocation } from '../../session';
import { TOPIC_KINDS } from '../../utils/topics';
import { TOPIC_COLUMN_MIN_WIDTH, useStyles } from './styles';
import { TopicList } from './TopicList';

const TITLE = 'What guests mention';
const KINDS = Object.keys(TOPIC_KINDS);

export function Topics({ topics }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const location = useCurrentLocation();
  const { fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openReviews(topic, kind) {
    setIsSheetOpen(false);
    navigation.navigate('Reviews', { topicFilter: { locationId: location.id, topic, kind } });
  }

  if (topics.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="chatbubbles-outline"
          title="No topics in the last 90 days"
          subtitle="Praise and points to improve appear when guests write about their visit."
        />
      </ListCard>
    );
  }

  return (
    <>
      <View style={styles.topicsHeader}>
        <View>
          <Text variant="subheading" role="heading">
            {TITLE}
          </Text>
          <Text variant="caption">Last 90 days</Text>
        </View>
        <Button variant="text" label="All topics" onPress={() => setIsSheetOpen(true)} />
      </View>
      <View style={styles.topicColumns}>
        {KINDS.map((kind) => (
          <Card
            key={kind}
            style={[styles.topicCard, { flexBasis: TOPIC_COLUMN_MIN_WIDTH * fontScale }]}
          >
            <TopicList topics={topics} kind={kind} onSelect={openReviews} />
          </Card>
        ))}
      </View>
      <Sheet title={TITLE} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Text color="onSurfaceVariant">Last 90 days. Tap a topic to read its reviews.</Text>
        {KINDS.map((kind) => (
          <TopicList key={kind} topics={topics} kind={kind} isDetailed onSelect={openReviews} />
        ))}
      </Sheet>
    </>
  );
}

Topics.propTypes = { topics: PropTypes.array.isRequired };
