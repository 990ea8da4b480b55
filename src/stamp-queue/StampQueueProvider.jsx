import PropTypes from 'prop-types';
import { createContext, useContext, useState } from 'react';

import { createStampQueue } from './queue';

const StampQueueContext = createContext(null);

/** @returns {ReturnType<typeof createStampQueue>} */
export function useStampQueue() {
  return useContext(StampQueueContext);
}

/** Must be an ancestor of SessionProvider: the queue belongs to the phone and outlives every session. */
export function StampQueueProvider({ children }) {
  const [queue] = useState(createStampQueue);
  return <StampQueueContext value={queue}>{children}</StampQueueContext>;
}

StampQueueProvider.propTypes = { children: PropTypes.node };
