import { useState } from 'react';

import { useFeedbackLink } from '../../api/feedback';
import { ListCard, ListRow, QrCodeSheet } from '../../components';
import { useCurrentLocation } from '../../session';

/** Opens the QR code of the guest page. */
export function GuestPageCard() {
  const location = useCurrentLocation();
  const url = useFeedbackLink(location.id).data?.url;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon="qr-code-outline"
          title="Ask for feedback"
          subtitle={url ? 'Show or share your code' : 'The code hasn’t loaded yet'}
          onPress={url && (() => setIsSheetOpen(true))}
        />
      </ListCard>
      <QrCodeSheet
        title="Your feedback code"
        message={`Guests scan this code to write privately to ${location.name}.`}
        url={url}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
