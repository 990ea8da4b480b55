import PropTypes from 'prop-types';

import { Card, GuestHeader, Notice, Text } from '../../components';
import { useCurrentLocation } from '../../session';
import { formatDateTime } from '../../utils/dates';
import { PhotoPreview } from './PhotoPreview';

/** @param {{feedbackCase: import('../../api/feedback').FeedbackCase}} props */
export function MessageSection({ feedbackCase }) {
  const { timezone } = useCurrentLocation();
  const { id, guestName, rating, message, photoStatus, createdAt, closedAt, closedByName } =
    feedbackCase;

  return (
    <>
      {closedAt && (
        <Notice
          tone="success"
          title={closedByName ? `Closed by ${closedByName}` : 'Case closed'}
          message={formatDateTime(closedAt, timezone)}
        />
      )}
      <Card>
        <GuestHeader
          name={guestName}
          rating={rating}
          time={<Text variant="caption">{formatDateTime(createdAt, timezone)}</Text>}
        />
        <Text selectable>{message}</Text>
        {photoStatus === 'ready' && <PhotoPreview caseId={id} />}
        {photoStatus === 'processing' && (
          <Notice isLoading message="Preparing the guest’s photo…" />
        )}
        {photoStatus === 'failed' && (
          <Notice
            tone="neutral"
            icon="image-outline"
            message="The guest attached a photo, but it couldn’t be read."
          />
        )}
      </Card>
    </>
  );
}

MessageSection.propTypes = { feedbackCase: PropTypes.object.isRequired };
