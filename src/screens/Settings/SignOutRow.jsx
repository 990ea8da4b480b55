import { ActivityIndicator } from 'react-native-paper';

import { ListRow, useConfirm } from '../../components';
import { useDraftCount, useSignOut } from '../../session';
import { useUnsentStampCount } from '../../stamp-queue';
import { formatCount } from '../../utils/text';

export function SignOutRow() {
  const confirm = useConfirm();
  const signOut = useSignOut();
  const draftCount = useDraftCount();
  const unsentStampCount = useUnsentStampCount();

  async function handlePress() {
    const sentences = [
      'Saved reviews and guest details will be removed from this phone.',
      draftCount > 0 && `You’ll lose ${formatCount(draftCount, 'unsent draft')}.`,
      unsentStampCount > 0 &&
        `This phone keeps ${formatCount(unsentStampCount, 'unsent stamp')}, to send when someone from that location signs in here.`,
    ];
    const isConfirmed = await confirm({
      title: 'Sign out of Dinewick?',
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Yes, sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return (
    <ListRow
      icon="log-out-outline"
      tone="error"
      title="Sign out"
      trailing={signOut.isPending && <ActivityIndicator size={20} aria-label="Signing out" />}
      disabled={signOut.isPending}
      onPress={handlePress}
    />
  );
}
