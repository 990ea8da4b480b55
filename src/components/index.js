export { AlertText } from './atoms/AlertText/AlertText';
export { Avatar } from './atoms/Avatar/Avatar';
export { Badge } from './atoms/Badge/Badge';
export { BrandGradient } from './atoms/BrandGradient/BrandGradient';
export { Button } from './atoms/Button/Button';
export { Card } from './atoms/Card/Card';
export { FocusedStatusBar } from './atoms/FocusedStatusBar/FocusedStatusBar';
export { Icon } from './atoms/Icon/Icon';
export { IconButton } from './atoms/IconButton/IconButton';
export { IconTile } from './atoms/IconTile/IconTile';
export { RelativeTime } from './atoms/RelativeTime/RelativeTime';
export { SectionLabel } from './atoms/SectionLabel/SectionLabel';
export { Skeleton } from './atoms/Skeleton/Skeleton';
export { Stars } from './atoms/Stars/Stars';
export { StatusPill } from './atoms/StatusPill/StatusPill';
export { Text } from './atoms/Text/Text';
export { CardSkeleton } from './molecules/CardSkeleton/CardSkeleton';
export {
  ConfirmProvider,
  useCancelConfirm,
  useConfirm,
} from './molecules/ConfirmProvider/ConfirmProvider';
export { useDiscardGuard } from './molecules/ConfirmProvider/useDiscardGuard';
export { DetailHeader } from './molecules/DetailHeader/DetailHeader';
export { EmptyState } from './molecules/EmptyState/EmptyState';
export { FilterPills } from './molecules/FilterPills/FilterPills';
export { FormError } from './molecules/FormError/FormError';
export { FormField } from './molecules/FormField/FormField';
export { GuestHeader } from './molecules/GuestHeader/GuestHeader';
export { ListCard } from './molecules/ListCard/ListCard';
export { ListRow } from './molecules/ListRow/ListRow';
export { MessageScreen } from './molecules/MessageScreen/MessageScreen';
export { Notice } from './molecules/Notice/Notice';
export { OnlineButton } from './molecules/OnlineButton/OnlineButton';
export { PagedList } from './molecules/PagedList/PagedList';
export { QrCodeSheet } from './molecules/QrCodeSheet/QrCodeSheet';
export { QueryContent } from './molecules/QueryContent/QueryContent';
export { RadioList } from './molecules/RadioList/RadioList';
export { Screen } from './molecules/Screen/Screen';
export { Sheet } from './molecules/Sheet/Sheet';
export { SheetProvider } from './molecules/Sheet/SheetProvider';
export { StampDots } from './molecules/StampDots/StampDots';
export { Stepper } from './molecules/Stepper/Stepper';
export { TextField } from './molecules/TextField/TextField';
export { showErrorToast, showToast, ToastHost } from './molecules/ToastHost/ToastHost';
