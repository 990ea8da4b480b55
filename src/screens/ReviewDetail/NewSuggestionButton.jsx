import PropTypes from 'prop-types';

import inputRules from '../../api/inputRules.json';
import { useRequestSuggestion } from '../../api/reviews';
import { Button, showErrorToast } from '../../components';
import { useIsOnline } from '../../utils/useIsOnline';

const MAX_SUGGESTION_COUNT = inputRules.Review.suggestionCount.maximum;

export function NewSuggestionButton({ review }) {
  const isOnline = useIsOnline();
  const requestSuggestion = useRequestSuggestion(review);
  const isLimitReached = review.suggestionCount >= MAX_SUGGESTION_COUNT;
  return (
    <Button
      variant="text"
      icon="refresh"
      label={isLimitReached ? 'Write your own' : 'New suggestion'}
      isLoading={requestSuggestion.isPending}
      isDisabled={isLimitReached || !isOnline}
      onPress={() => requestSuggestion.mutate(undefined, { onError: showErrorToast })}
    />
  );
}

NewSuggestionButton.propTypes = { review: PropTypes.object.isRequired };
