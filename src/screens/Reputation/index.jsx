import PropTypes from 'prop-types';

import { useGoogleConnection } from '../../api/googleConnection';
import { useStats, useTopics } from '../../api/reputation';
import { Card, EmptyState, ListCard, QueryContent, Screen } from '../../components';
import { useCurrentLocation } from '../../session';
import { GoogleConnectionNotice } from '../Reviews/GoogleConnectionNotice';
import { BenchmarkRow } from './BenchmarkRow';
import { MonthlyRatingCard } from './MonthlyRatingCard';
import { RatingCard } from './RatingCard';
import { ReputationSkeleton, TopicsSkeleton } from './ReputationSkeleton';
import { Topics } from './Topics';

export function ReputationScreen() {
  const location = useCurrentLocation();
  const statsQuery = useStats(location.id);
  const topicsQuery = useTopics(location.id);
  const connectionStatus = useGoogleConnection(location.id).data?.status ?? 'connected';

  return (
    <Screen
      updatedAt={statsQuery.dataUpdatedAt}
      onRefresh={() => Promise.all([statsQuery.refetch(), topicsQuery.refetch()])}
    >
      {connectionStatus !== 'connected' && <GoogleConnectionNotice status={connectionStatus} />}
      <QueryContent query={statsQuery} skeleton={<ReputationSkeleton />}>
        {(stats) => <Figures stats={stats} topicsQuery={topicsQuery} />}
      </QueryContent>
    </Screen>
  );
}

function Figures({ stats, topicsQuery }) {
  const benchmarkRow = <BenchmarkRow rating={stats.rating} month={stats.months.at(-1)} />;
  if (stats.rating === null) {
    return (
      <>
        <Card>
          <EmptyState
            icon="stats-chart-outline"
            title="No rating yet"
            message="Your rating, its monthly trend and what guests mention appear with your first Google review."
          />
        </Card>
        <ListCard>{benchmarkRow}</ListCard>
      </>
    );
  }
  return (
    <>
      <RatingCard {...stats} />
      <MonthlyRatingCard months={stats.months}>{benchmarkRow}</MonthlyRatingCard>
      <QueryContent query={topicsQuery} skeleton={<TopicsSkeleton />}>
        {({ items }) => <Topics topics={items} />}
      </QueryContent>
    </>
  );
}

Figures.propTypes = {
  stats: PropTypes.object.isRequired,
  topicsQuery: PropTypes.object.isRequired,
};
