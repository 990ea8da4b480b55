import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  Button,
  FormError,
  FormField,
  Notice,
  OnlineButton,
  Screen,
  useConfirm,
} from '../../components';
import { useCurrentLocation } from '../../session';
import { setServerErrors } from '../../utils/forms';
import { ReplyCard } from '../ReviewDetail/ReplyCard';
import { ReviewCard } from '../ReviewDetail/ReviewCard';
import { MAX_REPLY_LENGTH, REPLY_RULES } from './replyRules';
import { useReplyDraft } from './useReplyDraft';
import { OFFLINE_REASON, useSubmitReply } from './useSubmitReply';

export const EDITOR_TITLE = 'Your reply';

/** For each state, the review field that the editor starts from. */
const INITIAL_TEXT_FIELDS = {
  needs_reply: 'suggestion',
  posting: 'pendingReply',
  failed: 'pendingReply',
  published: 'reply',
};

/** `reviewQuery` is the loaded result of `useReview`. */
export function ReplyForm({ reviewQuery }) {
  const review = reviewQuery.data;
  const navigation = useNavigation();
  const location = useCurrentLocation();
  const confirm = useConfirm();
  const { hasDraft, getDraft, saveDraft, clearDraft } = useReplyDraft(review.id);
  const { submitReply, isSubmitting } = useSubmitReply(review);
  const [initialText] = useState(review[INITIAL_TEXT_FIELDS[review.state]] ?? '');
  // The version that the text was written for. A live update of `review` does not advance it.
  const [version, setVersion] = useState(getDraft()?.version ?? review.version);
  const [hasConflict, setHasConflict] = useState(false);

  const form = useForm({
    mode: 'onChange',
    defaultValues: { text: getDraft()?.text ?? initialText },
  });

  function handleTextChange({ target: { value: text } }) {
    if (text === initialText || text.trim() === '') {
      clearDraft();
    } else {
      saveDraft({ text, version });
    }
  }

  async function handleError(error) {
    if (error.code === 'stale_version') {
      Keyboard.dismiss();
      const { data: changedReview } = await reviewQuery.refetch();
      setVersion(changedReview.version);
      setHasConflict(true);
    } else {
      setServerErrors(form, error);
    }
  }

  const submitForm = form.handleSubmit(({ text }) =>
    submitReply({ text: text.trim(), version }).catch(handleError),
  );

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: 'What you wrote will be deleted.',
      confirmLabel: 'Yes, discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      clearDraft();
      navigation.goBack();
    }
  }

  const reviewCard = <ReviewCard review={review} />;

  return (
    <Screen
      title={EDITOR_TITLE}
      updatedAt={reviewQuery.dataUpdatedAt}
      headerAccessory={
        hasDraft && (
          <Button variant="text" tone="error" label="Discard draft" onPress={handleDiscard} />
        )
      }
      footer={
        <>
          <FormError control={form.control} />
          <OnlineButton
            label="Post reply"
            icon="send"
            offlineReason={OFFLINE_REASON}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {hasConflict && (
        <>
          <Notice
            tone="warning"
            title="This review has changed"
            message="Nothing was posted, and your text is kept. Check that it still fits, then post again."
          />
          {reviewCard}
          {review.reply && (
            <ReplyCard
              icon="checkmark-circle"
              tone="success"
              title="Now on Google"
              text={review.reply}
            />
          )}
        </>
      )}
      <FormField
        control={form.control}
        name="text"
        rules={{ ...REPLY_RULES, onChange: handleTextChange }}
        label="Reply"
        hint={`Posted publicly as ${location.name}`}
        characterLimit={MAX_REPLY_LENGTH}
        multiline
        isTall
        autoFocus
      />
      {!hasConflict && reviewCard}
    </Screen>
  );
}

ReplyForm.propTypes = { reviewQuery: PropTypes.object.isRequired };
