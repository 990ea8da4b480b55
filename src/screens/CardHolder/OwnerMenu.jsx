import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useDeleteHolder, useReplaceCardLink } from '../../api/loyaltyHolders';
import {
  IconButton,
  ListCard,
  ListRow,
  Notice,
  QrCodeSheet,
  Sheet,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../components';
import { useIsOnline } from '../../utils/useIsOnline';

/** @param {{holder: import('../../api/loyaltyHolders').Holder}} props */
export function OwnerMenu({ holder }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const replaceLink = useReplaceCardLink(holder);
  const deleteHolder = useDeleteHolder(holder);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isLinkOpen, setIsLinkOpen] = useState(false);

  async function handleNewLink() {
    setIsMenuOpen(false);
    const isConfirmed = await confirm({
      title: 'Create a new link?',
      message: `The old link to this card will stop working. Any email address on the card is removed, so the new link can’t be requested by email. ${holder.name} keeps every stamp and reward.`,
      confirmLabel: 'Yes, create link',
    });
    if (isConfirmed) {
      await replaceLink.mutateAsync();
      setIsLinkOpen(true);
    }
  }

  async function handleDelete() {
    setIsMenuOpen(false);
    const isConfirmed = await confirm({
      title: 'Delete this card?',
      message: `${holder.name} will lose every stamp and reward, and their details will be erased. This can’t be undone.`,
      confirmLabel: 'Yes, delete card',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteHolder.mutateAsync();
      showToast('Card deleted');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <>
      {replaceLink.isPending || deleteHolder.isPending ? (
        <ActivityIndicator aria-label="Saving" />
      ) : (
        <IconButton
          icon="ellipsis-horizontal"
          label="Manage card"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <Sheet title="Manage card" isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)}>
        {!isOnline && (
          <Notice tone="warning" message="You can change this card once you’re back online." />
        )}
        <ListCard>
          <ListRow
            icon="qr-code-outline"
            tone={isOnline ? 'primary' : 'neutral'}
            title="New link"
            subtitle="For a guest who lost their card or has a new phone"
            trailing={null}
            disabled={!isOnline}
            onPress={() => handleNewLink().catch(showErrorToast)}
          />
          <ListRow
            icon="trash-outline"
            tone={isOnline ? 'error' : 'neutral'}
            title="Delete card"
            subtitle="Erases the guest’s details, stamps and rewards"
            trailing={null}
            disabled={!isOnline}
            onPress={() => handleDelete().catch(showErrorToast)}
          />
        </ListCard>
      </Sheet>
      <QrCodeSheet
        title="New link"
        message={`Ask ${holder.name} to scan this. Anyone with the link can open the card.`}
        url={replaceLink.data?.url}
        isOpen={isLinkOpen}
        onClose={() => setIsLinkOpen(false)}
      />
    </>
  );
}

OwnerMenu.propTypes = { holder: PropTypes.object.isRequired };
