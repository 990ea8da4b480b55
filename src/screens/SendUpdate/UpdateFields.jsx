import PropTypes from 'prop-types';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import inputRules from '../../api/inputRules.json';
import { Card, FormField, IconTile, Notice, SectionLabel, Text } from '../../components';
import { useCurrentLocation } from '../../session';
import { formatDateTime } from '../../utils/dates';
import { buildNextFieldProps, buildTextRules } from '../../utils/forms';
import { formatReach } from '../Loyalty/loyaltyLabels';
import { useStyles } from './styles';

const LIMITS = inputRules.CardUpdateInput;
const TITLE_RULES = buildTextRules(LIMITS.title, { requiredMessage: 'Write a title' });
const BODY_RULES = buildTextRules(LIMITS.body, { requiredMessage: 'Write a message' });

/** The update as a notification on a guest's phone. */
function Preview({ control }) {
  const styles = useStyles();
  const location = useCurrentLocation();
  const [title, body] = useWatch({ control, name: ['title', 'body'] }).map((text) => text.trim());
  return (
    <Card style={styles.preview}>
      <IconTile icon="gift" size="medium" isFilled />
      <View accessible style={styles.previewTexts}>
        <Text variant="caption" align="left">{`${location.name} · now`}</Text>
        <Text variant="subheading" color={title ? undefined : 'onSurfaceVariant'}>
          {title || 'Your title'}
        </Text>
        <Text color={body ? undefined : 'onSurfaceVariant'}>{body || 'Your message'}</Text>
      </View>
    </Card>
  );
}

Preview.propTypes = { control: PropTypes.object.isRequired };

export function UpdateFields({ form, card }) {
  const { control } = form;
  const styles = useStyles();
  const { timezone } = useCurrentLocation();
  const lastUpdate = card?.lastUpdateAt
    ? `\nLast update: ${formatDateTime(card.lastUpdateAt, timezone)}`
    : '';
  return (
    <>
      {card && (
        <Notice
          tone="primary"
          icon="people"
          title={formatReach(card)}
          message={`Every card shows the update. Guests who turned on notifications also get an alert.${lastUpdate}`}
        />
      )}
      <FormField
        control={control}
        name="title"
        rules={TITLE_RULES}
        label="Title"
        characterLimit={LIMITS.title.maxLength}
        {...buildNextFieldProps(form, 'body')}
      />
      <FormField
        control={control}
        name="body"
        rules={BODY_RULES}
        label="Message"
        characterLimit={LIMITS.body.maxLength}
        multiline
      />
      <SectionLabel style={styles.sectionLabel}>Preview</SectionLabel>
      <Preview control={control} />
    </>
  );
}

UpdateFields.propTypes = { form: PropTypes.object.isRequired, card: PropTypes.object };
