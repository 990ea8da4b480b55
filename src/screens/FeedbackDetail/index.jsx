import { useRoute } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useCase, useMarkCaseRead } from '../../api/feedback';
import { Button, CardSkeleton, QueryContent, Screen, StatusPill } from '../../components';
import { useCurrentLocation } from '../../session';
import { useIsKeyboardVisible } from '../../utils/useIsKeyboardVisible';
import { useDisplayedStatus } from '../Feedback/caseDrafts';
import { CASE_STATUSES } from '../Feedback/caseStatuses';
import { ContactSection } from './ContactSection';
import { DeleteButton } from './DeleteButton';
import { MessageSection } from './MessageSection';
import { NotesCard } from './NotesCard';
import { StatusButton } from './StatusButton';

const CASE_GONE = {
  title: 'This feedback is no longer available',
  message: 'It was deleted, along with the guest’s details.',
};

/** Route params: `{caseId}`, a case of the current location. */
export function FeedbackDetailScreen() {
  const { caseId } = useRoute().params;
  const { id: locationId, isOwner } = useCurrentLocation();
  const caseQuery = useCase(locationId, caseId);
  const feedbackCase = caseQuery.error?.isGone ? undefined : caseQuery.data;
  const isLoaded = Boolean(feedbackCase);
  const status = useDisplayedStatus(caseId, feedbackCase?.status);
  // The notes are the only input. The other sections unmount, so that the keyboard cannot cover it.
  const isTyping = useIsKeyboardVisible();
  useMarkCaseRead(locationId, feedbackCase?.id);

  const footer = isTyping ? (
    <Button label="Done" variant="tonal" onPress={() => Keyboard.dismiss()} />
  ) : (
    isOwner && <StatusButton feedbackCase={feedbackCase} />
  );

  return (
    <Screen
      title="Private feedback"
      headerAccessory={isLoaded && <StatusPill {...CASE_STATUSES[status]} />}
      updatedAt={caseQuery.dataUpdatedAt}
      onRefresh={() => caseQuery.refetch()}
      footer={isLoaded && footer}
    >
      <QueryContent
        query={caseQuery}
        gone={CASE_GONE}
        skeleton={<CardSkeleton cardCount={3} lineCount={3} />}
      >
        {() => (
          <>
            {!isTyping && <MessageSection feedbackCase={feedbackCase} />}
            {!isTyping && <ContactSection feedbackCase={feedbackCase} />}
            <NotesCard feedbackCase={feedbackCase} />
            {!isTyping && isOwner && <DeleteButton feedbackCase={feedbackCase} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
