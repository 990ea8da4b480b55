import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { useDeleteCase } from '../../api/feedback';
import { OnlineButton, showErrorToast, showToast, useConfirm } from '../../components';
import { useDraft } from '../../session';
import { getNotesKey } from '../Feedback/caseDrafts';

/** @param {{feedbackCase: import('../../api/feedback').FeedbackCase}} props */
export function DeleteButton({ feedbackCase }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { clearDraft } = useDraft(getNotesKey(feedbackCase.id));
  const { mutate, isPending } = useDeleteCase(feedbackCase.locationId, feedbackCase.id);

  function handleDeleted() {
    clearDraft();
    navigation.goBack();
    showToast('Case deleted');
  }

  async function deleteCase() {
    const isConfirmed = await confirm({
      title: 'Delete this case?',
      message: `Everything ${feedbackCase.guestName} sent, and your team’s notes, will be deleted for good.`,
      confirmLabel: 'Yes, delete case',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(undefined, { onSuccess: handleDeleted, onError: showErrorToast });
    }
  }

  return (
    <OnlineButton
      label="Delete case"
      icon="trash-outline"
      variant="text"
      tone="error"
      offlineReason="You can delete it once you’re back online."
      isLoading={isPending}
      onPress={deleteCase}
    />
  );
}

DeleteButton.propTypes = { feedbackCase: PropTypes.object.isRequired };
