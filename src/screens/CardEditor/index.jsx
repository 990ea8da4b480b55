import { useCard } from '../../api/loyaltyCard';
import { QueryContent, Screen } from '../../components';
import { useCurrentLocation } from '../../session';
import { CardForm } from './CardForm';

export function CardEditorScreen() {
  const cardQuery = useCard(useCurrentLocation().id);
  if (cardQuery.data !== undefined) {
    return <CardForm card={cardQuery.data} updatedAt={cardQuery.dataUpdatedAt} />;
  }
  return (
    <Screen title="Stamp card">
      <QueryContent query={cardQuery} />
    </Screen>
  );
}
