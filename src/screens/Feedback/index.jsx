import { useCallback, useState } from 'react';

import { useCases, usePrefetchCases } from '../../api/feedback';
import { useLocationCounts } from '../../api/member';
import { FilterPills, PagedList, Screen } from '../../components';
import { useCurrentLocation } from '../../session';
import { CaseRow } from './CaseRow';
import { GuestPageCard } from './GuestPageCard';

const EMPTY_STATES = {
  open: {
    icon: 'chatbubble-ellipses-outline',
    title: 'No open cases',
    message: 'When a guest scans your code and writes to you, it shows up here.',
  },
  closed: {
    icon: 'checkmark-done-outline',
    title: 'No closed cases yet',
    message: 'A case moves here once it’s closed.',
  },
};

export function FeedbackScreen() {
  const { id: locationId, timezone } = useCurrentLocation();
  const [filter, setFilter] = useState('open');
  const casesQuery = useCases(locationId, filter);
  const openCaseCount = useLocationCounts(locationId)?.openCaseCount;
  usePrefetchCases(locationId, filter === 'open' ? casesQuery.data?.pages[0].items : undefined);

  const renderRow = useCallback(
    ({ item }) => <CaseRow {...item} timezone={timezone} />,
    [timezone],
  );

  const filterOptions = [
    { value: 'open', label: 'Open', count: openCaseCount },
    { value: 'closed', label: 'Closed' },
  ];

  return (
    <Screen
      isScrollable={false}
      updatedAt={casesQuery.dataUpdatedAt}
      toolbar={<FilterPills options={filterOptions} value={filter} onChange={setFilter} />}
    >
      <PagedList
        key={filter}
        query={casesQuery}
        renderItem={renderRow}
        header={filter === 'open' && <GuestPageCard />}
        empty={EMPTY_STATES[filter]}
      />
    </Screen>
  );
}
