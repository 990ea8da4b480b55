import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useApi } from '../../api/ApiProvider';
import { navigationRef } from '../navigationRef';
import { usePendingLink } from './PendingLinkProvider';

/** Opens the pending link. Call it only while the navigator shows a location. */
export function useOpenPendingLink() {
  const api = useApi();
  const [link, setLink] = usePendingLink();

  useEffect(() => {
    if (!link) {
      return;
    }
    Keyboard.dismiss();
    navigationRef.reset({ routes: [{ name: 'OpenLink', params: link }] });

    // If the stored session turns out to have expired, the link waits for the next sign-in.
    const clearLink = () => setLink((latestLink) => (latestLink === link ? undefined : latestLink));
    api.get('/me').then(clearLink, (error) => error.status !== 401 && clearLink());
  }, [api, link, setLink]);
}
