import { useReplyStyle } from '../../api/replyStyle';
import { QueryContent, Screen } from '../../components';
import { useCurrentLocation } from '../../session';
import { ReplyStyleForm, TITLE } from './ReplyStyleForm';

export function ReplyStyleScreen() {
  const location = useCurrentLocation();
  const styleQuery = useReplyStyle(location.id);
  if (styleQuery.data) {
    return <ReplyStyleForm savedStyle={styleQuery.data} updatedAt={styleQuery.dataUpdatedAt} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryContent query={styleQuery} />
    </Screen>
  );
}
