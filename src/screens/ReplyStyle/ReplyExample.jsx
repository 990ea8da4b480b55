import PropTypes from 'prop-types';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import inputRules from '../../api/inputRules.json';
import { useReplyExample } from '../../api/replyStyle';
import {
  Card,
  CardSkeleton,
  Notice,
  QueryContent,
  SectionLabel,
  Stars,
  Text,
} from '../../components';
import { useCurrentLocation } from '../../session';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useStyles } from './styles';

const TYPING_DEBOUNCE_MS = 250;
const { maxLength } = inputRules.ReplyStyleInput.signOff;

/** A sample review with the suggestion that the form's current values give. */
export function ReplyExample({ control }) {
  const styles = useStyles();
  const location = useCurrentLocation();
  const [tone, typedSignOff] = useWatch({ control, name: ['tone', 'signOff'] });
  // The field reports an excess, so the example shows the part that fits.
  const validSignOff = Array.from(typedSignOff.trim()).slice(0, maxLength).join('');
  const signOff = useDebouncedValue(validSignOff, TYPING_DEBOUNCE_MS);
  const exampleQuery = useReplyExample(location.id, { tone, signOff });

  return (
    <View style={styles.example}>
      <SectionLabel style={styles.exampleLabel}>Example</SectionLabel>
      {exampleQuery.isPaused && (exampleQuery.isPlaceholderData || !exampleQuery.data) ? (
        <Notice tone="neutral" message="The example appears once you’re back online." />
      ) : (
        <QueryContent query={exampleQuery} skeleton={<CardSkeleton lineCount={4} />}>
          {({ reviewerName, stars, text, suggestion }) => (
            <Card>
              <View style={styles.review}>
                <View style={styles.reviewer}>
                  <Text variant="label">{reviewerName}</Text>
                  <Stars rating={stars} />
                </View>
                <Text variant="caption">{text}</Text>
              </View>
              <View style={styles.reply} aria-live="polite">
                <Text align="left">{suggestion}</Text>
              </View>
            </Card>
          )}
        </QueryContent>
      )}
    </View>
  );
}

ReplyExample.propTypes = { control: PropTypes.object.isRequired };
