import PropTypes from 'prop-types';
import { createContext, useContext, useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { parseLinkUrl } from './links';

const PendingLinkContext = createContext(null);

/** Returns `[link, setLink]`. `useOpenPendingLink` opens the link once a member is signed in. */
export function usePendingLink() {
  return useContext(PendingLinkContext);
}

/** Holds the link to open. It wraps SessionProvider, whose children remount at sign-in. */
export function PendingLinkProvider({ children }) {
  const { incomingLinks } = useServices();
  const linkState = useState();
  const [, setLink] = linkState;

  useEffect(
    () => incomingLinks.subscribe((url) => setLink((link) => parseLinkUrl(url) ?? link)),
    [incomingLinks, setLink],
  );

  return <PendingLinkContext value={linkState}>{children}</PendingLinkContext>;
}

PendingLinkProvider.propTypes = { children: PropTypes.node };
