/**
 * Maps an Expo permission response. Its own `status` is not used, because Android reports an
 * expired one-time grant as denied although it can prompt again.
 *
 * @returns {'granted' | 'undetermined' | 'denied'} `denied` can change only in system settings.
 */
export function toPermission({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
