import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, GuestHeader, StatusPill, Text } from '../../components';
import { useCurrentLocation } from '../../session';
import { formatDateTime } from '../../utils/dates';
import { TOPIC_KINDS, TOPIC_LABELS } from '../../utils/topics';
import { ANONYMOUS_REVIEWER_NAME, RATING_ONLY_LABEL } from '../Reviews/reviewLabels';
import { useStyles } from './styles';

/** @param {{review: import('../../api/reviews').Review}} props */
export function ReviewCard({ review }) {
  const styles = useStyles();
  const { timezone } = useCurrentLocation();
  const [isTranslated, setIsTranslated] = useState(false);
  const text = (isTranslated && review.translatedText) || review.text;

  return (
    <Card>
      <GuestHeader
        name={review.reviewerName}
        fallbackName={ANONYMOUS_REVIEWER_NAME}
        rating={review.stars}
        time={<Text variant="caption">{formatDateTime(review.createdAt, timezone)}</Text>}
      />
      {text ? <Text selectable>{text}</Text> : <Text variant="caption">{RATING_ONLY_LABEL}</Text>}
      {review.editedAt && (
        <Text variant="caption">{`Edited by the guest · ${formatDateTime(review.editedAt, timezone)}`}</Text>
      )}
      {review.translatedText && (
        <Button
          variant="text"
          icon="language-outline"
          label={isTranslated ? 'Show original' : 'Show translation'}
          onPress={() => setIsTranslated(!isTranslated)}
          style={styles.translationToggle}
        />
      )}
      {review.topics.length > 0 && (
        <View style={styles.topics}>
          {review.topics.map(({ topic, kind }) => (
            <StatusPill
              key={`${topic}:${kind}`}
              {...TOPIC_KINDS[kind]}
              label={TOPIC_LABELS[topic]}
              accessibilityLabel={`${TOPIC_KINDS[kind].label}: ${TOPIC_LABELS[topic]}`}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

ReviewCard.propTypes = { review: PropTypes.object.isRequired };
