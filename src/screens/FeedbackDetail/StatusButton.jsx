import PropTypes from 'prop-types';

import { useChangeCase } from '../../api/feedback';
import { Notice, OnlineButton, useConfirm } from '../../components';

/**
 * The owner's main button: Close case, or Reopen case.
 *
 * @param {{feedbackCase: import('../../api/feedback').FeedbackCase}} props
 */
export function StatusButton({ feedbackCase }) {
  const confirm = useConfirm();
  const { mutate, isPending, error } = useChangeCase(feedbackCase.locationId, feedbackCase.id);

  async function closeCase() {
    const isConfirmed = await confirm({
      title: 'Close this case?',
      message: `The feedback from ${feedbackCase.guestName} moves to Closed. You can reopen it later.`,
      confirmLabel: 'Yes, close case',
    });
    if (isConfirmed) {
      mutate({ status: 'closed' });
    }
  }

  return (
    <>
      {error && <Notice tone="error" message={error.message} />}
      {feedbackCase.status === 'closed' ? (
        <OnlineButton
          label="Reopen case"
          icon="arrow-undo-outline"
          variant="tonal"
          offlineReason="You can reopen it once you’re back online."
          isLoading={isPending}
          onPress={() => mutate({ status: 'open' })}
        />
      ) : (
        <OnlineButton
          label="Close case"
          icon="checkmark-done"
          offlineReason="You can close it once you’re back online."
          isLoading={isPending}
          onPress={closeCase}
        />
      )}
    </>
  );
}

StatusButton.propTypes = { feedbackCase: PropTypes.object.isRequired };
