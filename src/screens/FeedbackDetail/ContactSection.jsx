import PropTypes from 'prop-types';
import { View } from 'react-native';

import { Button, ListCard, ListRow } from '../../components';
import { useStyles } from './styles';
import { useContactGuest } from './useContactGuest';

/** @param {{feedbackCase: import('../../api/feedback').FeedbackCase}} props */
export function ContactSection({ feedbackCase }) {
  const styles = useStyles();
  const { formattedPhone, email } = feedbackCase;
  const { callGuest, messageGuest, emailGuest } = useContactGuest(feedbackCase);

  return (
    <>
      {formattedPhone && (
        <View style={styles.contactButtons}>
          <Button
            label="Call"
            icon="call"
            variant="tonal"
            onPress={callGuest}
            style={styles.contactButton}
          />
          <Button
            label="WhatsApp"
            icon="logo-whatsapp"
            variant="tonal"
            tone="success"
            onPress={messageGuest}
            style={styles.contactButton}
          />
        </View>
      )}
      <ListCard>
        {formattedPhone && <ListRow icon="call-outline" overline="Phone" title={formattedPhone} />}
        {email && (
          <ListRow icon="mail-outline" overline="Email" title={email} onPress={emailGuest} />
        )}
        {!formattedPhone && !email && (
          <ListRow
            icon="person-outline"
            tone="neutral"
            title="No contact details"
            subtitle="The guest left no phone number or email address."
          />
        )}
      </ListCard>
    </>
  );
}

ContactSection.propTypes = { feedbackCase: PropTypes.object.isRequired };
