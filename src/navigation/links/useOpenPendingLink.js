import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useApi } from '../../api/ApiProvider';
import { useCancelConfirm } from '../../components';
import { navigationRef } from '../navigationRef';
import { usePendingLink } from './PendingLinkProvider';

/** Opens the pending link. Call it only while the navigator shows a location. */
export function useOpenPendingLink() {
  const api = useApi();
  const [link, setLink] = usePendingLink();
  const cancelConfirm = useEffectEvent(useCancelConfirm());

  useEffect(() => {
    if (!link) {
      return;
    }
    // The previous screen's confirmation dialog must not stay open above the new screen.
    cancelConfirm();
    Keyboard.dismiss();
    navigationRef.reset({ routes: [{ name: 'OpenLink', params: link }] });

    // If the stored session turns out to have expired, the link waits for the next sign-in.
    const clearLink = () => setLink((latestLink) => (latestLink === link ? undefined : latestLink));
    api.get('/me').then(clearLink, (error) => error.status !== 401 && clearLink());
  }, [api, link, setLink]);
}
