export { countStamps, projectBalance } from './balance';
export {
  useHasUnreadableData,
  useQueuedStampCount,
  useRefusedEntries,
  useUnsentEntries,
  useUnsentStampCount,
} from './hooks';
export { StampQueueProvider, useStampQueue } from './StampQueueProvider';
export { StampSync } from './StampSync';
