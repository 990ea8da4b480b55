import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { memberKeys } from '../../api/member';
import { buildLocationKey } from '../../api/queryKeys';
import { showToast } from '../../components';
import { useMember, usePushGateway, useSocket } from '../../session';
import { isLink } from '../links/links';
import { usePendingLink } from '../links/PendingLinkProvider';

const TOASTS_BY_ALERT_TYPE = {
  review: { title: 'New review', icon: 'star' },
  review_batch: { title: 'Several new reviews', icon: 'star' },
  feedback: { title: 'New feedback', icon: 'chatbubble-ellipses' },
  weekly_summary: { title: 'Your weekly summary is ready', icon: 'calendar' },
};

/** Opens a tapped alert, and shows one toast for an alert that arrives by push, socket or both. */
export function useAlerts() {
  const pushGateway = usePushGateway();
  const socket = useSocket();
  const member = useMember();
  const queryClient = useQueryClient();
  const [, setLink] = usePendingLink();
  const seenAlertIdsRef = useRef(new Set());

  const handleAlert = useEffectEvent(({ data, isTap }) => {
    if (!isLink(data)) {
      return;
    }
    const isRepeat = seenAlertIdsRef.current.has(data.alertId);
    seenAlertIdsRef.current.add(data.alertId);
    const openAlert = () => setLink({ type: data.type, locationId: data.locationId, id: data.id });
    const location = member?.locations.find(({ id }) => id === data.locationId);

    if (isTap) {
      openAlert();
    } else if (location && !isRepeat) {
      const { title, icon } = TOASTS_BY_ALERT_TYPE[data.type];
      showToast(title, { tone: 'primary', icon, detail: location.name, onPress: openAlert });
    }
  });

  const handlePush = useEffectEvent((push) => {
    // The socket has not reported this alert, so it has missed the change behind it too.
    if (isLink(push.data) && !seenAlertIdsRef.current.has(push.data.alertId)) {
      queryClient.invalidateQueries({ queryKey: buildLocationKey(push.data.locationId) });
      queryClient.invalidateQueries({ queryKey: memberKeys.counts });
    }
    handleAlert(push);
  });

  useEffect(() => pushGateway.onReceive((push) => handlePush(push)), [pushGateway]);

  useEffect(() => {
    const handleSocketAlert = (data) => handleAlert({ data, isTap: false });
    socket?.on('alert', handleSocketAlert);
    return () => socket?.off('alert', handleSocketAlert);
  }, [socket]);
}
