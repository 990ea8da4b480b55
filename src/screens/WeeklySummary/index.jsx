import { useNavigation, useRoute } from '@react-navigation/native';
import dayjs from 'dayjs';
import { View } from 'react-native';

import { useWeeklySummary } from '../../api/weeklySummaries';
import { BrandGradient, EmptyState, QueryContent, Screen, Text } from '../../components';
import { useCurrentLocation } from '../../session';
import { formatAverage } from '../../utils/text';
import { FigureCard } from './FigureCard';
import { useStyles } from './styles';

const SUMMARY_GONE = {
  title: 'This summary is no longer available',
  message: 'The latest one is in Settings.',
};

/** The FigureCard props of each figure, and the tab that holds its details. */
function buildFigures(summary) {
  return [
    {
      label: 'New reviews',
      icon: 'star-outline',
      value: summary.reviewCount,
      previousValue: summary.previousReviewCount,
      tabName: 'Reviews',
    },
    {
      label: 'Average stars',
      icon: 'stats-chart-outline',
      value: summary.averageStars,
      previousValue: summary.previousAverageStars,
      formatValue: formatAverage,
      tabName: 'Reputation',
    },
    {
      label: 'Open cases',
      icon: 'chatbubble-ellipses-outline',
      value: summary.openCaseCount,
      previousValue: summary.previousOpenCaseCount,
      isHigherBetter: false,
      tabName: 'Feedback',
    },
    {
      label: 'Stamps given',
      icon: 'gift-outline',
      value: summary.stampCount,
      previousValue: summary.previousStampCount,
      tabName: 'Loyalty',
    },
  ];
}

/** Route params: `{summaryId}`, or none for the current location's latest summary. */
export function WeeklySummaryScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const location = useCurrentLocation();
  const summaryQuery = useWeeklySummary(location.id, useRoute().params?.summaryId);

  function renderSummary(summary) {
    if (!summary) {
      return (
        <EmptyState
          icon="calendar-outline"
          title="Your first summary is on its way"
          message="It arrives on Monday at 09:00, with the week’s reviews, cases and stamps."
        />
      );
    }
    const { weekStart, weekEnd } = summary;
    return (
      <>
        <BrandGradient style={styles.hero}>
          <Text variant="title" color="onBrand" role="heading">
            {`${dayjs(weekStart).format('D MMM')} – ${dayjs(weekEnd).format('D MMM YYYY')}`}
          </Text>
          <Text color="onBrand">{`${location.name}, compared with the week before`}</Text>
        </BrandGradient>
        <View style={styles.figures}>
          {buildFigures(summary).map(({ tabName, ...figure }) => (
            <FigureCard
              key={figure.label}
              {...figure}
              onPress={() => navigation.popTo('Tabs', { screen: tabName })}
            />
          ))}
        </View>
      </>
    );
  }

  return (
    <Screen
      title="Weekly summary"
      updatedAt={summaryQuery.dataUpdatedAt}
      onRefresh={() => summaryQuery.refetch()}
    >
      <QueryContent query={summaryQuery} gone={SUMMARY_GONE}>
        {renderSummary}
      </QueryContent>
    </Screen>
  );
}
