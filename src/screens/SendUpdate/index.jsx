import { useForm } from 'react-hook-form';

import { useCard, useCardUpdates, useSendCardUpdate } from '../../api/loyaltyCard';
import {
  CardSkeleton,
  FormError,
  OnlineButton,
  PagedList,
  Screen,
  SectionLabel,
  showToast,
  useConfirm,
  useDiscardGuard,
} from '../../components';
import { useCurrentLocation } from '../../session';
import { setServerErrors } from '../../utils/forms';
import { formatCount } from '../../utils/text';
import { PastUpdate } from './PastUpdate';
import { useStyles } from './styles';
import { UpdateFields } from './UpdateFields';

const NO_UPDATES = {
  icon: 'megaphone-outline',
  title: 'No updates yet',
  message: 'What you send is listed here, with how many guests it reached.',
};

const renderPastUpdate = ({ item }) => <PastUpdate update={item} />;

export function SendUpdateScreen() {
  const styles = useStyles();
  const locationId = useCurrentLocation().id;
  const confirm = useConfirm();
  const { data: card } = useCard(locationId);
  const updatesQuery = useCardUpdates(locationId);
  const sendUpdate = useSendCardUpdate(locationId);
  const form = useForm({ mode: 'onChange', defaultValues: { title: '', body: '' } });
  useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async ({ title, body }) => {
    const isConfirmed = await confirm({
      title:
        card.recipientCount > 0
          ? `Send to ${formatCount(card.recipientCount, 'card holder')}?`
          : 'Show this update on every card?',
      message: 'An update can’t be taken back, and you can send one every 24 hours.',
      confirmLabel: 'Yes, send update',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) {
      sendUpdate.mutate(
        { title: title.trim(), body: body.trim() },
        {
          onSuccess() {
            form.reset();
            showToast('Your update is on its way');
          },
          onError: (error) => setServerErrors(form, error),
        },
      );
    }
  });

  return (
    <Screen
      title="Send update"
      isScrollable={false}
      updatedAt={updatesQuery.dataUpdatedAt}
      footer={
        <>
          <FormError control={form.control} />
          <OnlineButton
            label="Send"
            icon="send"
            offlineReason="You can send once you’re back online."
            isDisabled={!card}
            isLoading={sendUpdate.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <PagedList
        query={updatesQuery}
        renderItem={renderPastUpdate}
        empty={NO_UPDATES}
        skeleton={<CardSkeleton />}
        header={
          <>
            <UpdateFields form={form} card={card} />
            <SectionLabel style={styles.sectionLabel}>Past updates</SectionLabel>
          </>
        }
      />
    </Screen>
  );
}
