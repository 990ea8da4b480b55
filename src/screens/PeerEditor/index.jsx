import { useRoute } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { usePeers, useRemovePeer, useSavePeer } from '../../api/reputation';
import {
  Button,
  FormError,
  FormField,
  OnlineButton,
  Screen,
  showErrorToast,
  showToast,
  useConfirm,
  useDiscardGuard,
} from '../../components';
import { useCurrentLocation } from '../../session';
import { buildNextFieldProps, setServerErrors } from '../../utils/forms';
import { useIsOnline } from '../../utils/useIsOnline';
import { NAME_RULES, parseRating, RATING_RULES } from './peerRules';

/** Adds a similar business, or edits the route's `peer`. */
export function PeerEditorScreen() {
  const peer = useRoute().params?.peer;
  const location = useCurrentLocation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const { dataUpdatedAt } = usePeers(location.id);
  const savePeer = useSavePeer(location.id, peer?.id);
  const removePeer = useRemovePeer(location.id);
  const form = useForm({
    defaultValues: { name: peer?.name ?? '', rating: peer?.rating.toFixed(1) ?? '' },
  });
  const goBackAfterSave = useDiscardGuard(form.formState.isDirty);

  function finishEditing(message) {
    showToast(message);
    goBackAfterSave();
  }

  const submitForm = form.handleSubmit(({ name, rating }) =>
    savePeer.mutate(
      { name: name.trim(), rating: parseRating(rating) },
      {
        onSuccess: () => finishEditing(peer ? 'Business saved' : 'Business added'),
        onError: (error) => setServerErrors(form, error),
      },
    ),
  );

  async function handleRemove() {
    const isConfirmed = await confirm({
      title: `Remove ${peer.name}?`,
      message: 'It will no longer count in your comparison, for earlier months too.',
      confirmLabel: 'Yes, remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removePeer.mutate(peer.id, {
        onSuccess: () => finishEditing('Business removed'),
        onError: showErrorToast,
      });
    }
  }

  return (
    <Screen
      title={peer ? 'Edit business' : 'Add a business'}
      updatedAt={peer && dataUpdatedAt}
      footer={
        <OnlineButton
          label="Save"
          offlineReason="You can save once you’re back online."
          isLoading={savePeer.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        rules={NAME_RULES}
        label="Business name"
        icon="storefront-outline"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!peer}
        {...buildNextFieldProps(form, 'rating')}
      />
      <FormField
        control={form.control}
        name="rating"
        rules={RATING_RULES}
        label="Google rating"
        icon="star-outline"
        hint={
          peer
            ? 'A new rating counts from this month. Earlier months keep the old one.'
            : 'As shown on Google Maps, like 4.3.'
        }
        inputMode="decimal"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={savePeer.isPending ? undefined : submitForm}
      />
      <FormError control={form.control} />
      {peer && (
        <Button
          variant="text"
          tone="error"
          icon="trash-outline"
          label="Remove business"
          isLoading={removePeer.isPending}
          isDisabled={!isOnline}
          onPress={handleRemove}
        />
      )}
    </Screen>
  );
}
