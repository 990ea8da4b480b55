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

const FIGURES = 'Your rating, its monthly trend and what guests mention';
const NO_RATING_MESSAGES = {
  connected: `${FIGURES} appear with your first Google review.`,
  importing: `${FIGURES} appear as your reviews are imported.`,
  not_connected: `${FIGURES} appear once Google is connected.`,
  lost: `${FIGURES} appear once Google is connected again.`,
};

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
        {(stats) => (
          <Figures stats={stats} topicsQuery={topicsQuery} connectionStatus={connectionStatus} />
        )}
      </QueryContent>
    </Screen>
  );
}

function Figures({ stats, topicsQuery, connectionStatus }) {
  const benchmarkRow = <BenchmarkRow stats={stats} />;
  if (stats.rating === null) {
    return (
      <>
        <Card>
          <EmptyState
            icon="stats-chart-outline"
            title="No rating yet"
            message={NO_RATING_MESSAGES[connectionStatus]}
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
  connectionStatus: PropTypes.oneOf(Object.keys(NO_RATING_MESSAGES)).isRequired,
};
