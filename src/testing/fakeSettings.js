import { createFakeServer } from './fakeServer';

export const STYLE_URL = '/locations/l1/reply-style';
export const TEAM_URL = '/locations/l1/members';
export const SOFIA = {
  id: 'm1',
  email: 'sofia@example.com',
  displayName: 'Sofia Rossi',
  role: 'owner',
};
export const MARCO = {
  id: 'm2',
  email: 'marco@example.com',
  displayName: 'Marco Silva',
  role: 'staff',
};

export const SUMMARY = {
  id: 's1',
  locationId: 'l1',
  weekStart: '2027-01-04',
  weekEnd: '2027-01-10',
  reviewCount: 12,
  previousReviewCount: 9,
  averageStars: 4,
  previousAverageStars: 4.5,
  openCaseCount: 2,
  previousOpenCaseCount: 2,
  stampCount: 1200,
  previousStampCount: 86,
};

/** A fake server that also answers the screens under Settings, the team from `server.team`. */
export function createSettingsServer({ summary = SUMMARY } = {}) {
  const server = Object.assign(createFakeServer(), { team: [SOFIA, MARCO] });
  const { api } = server;
  api.onGet(TEAM_URL).reply(() => [200, { items: server.team }]);
  api.onGet('/locations/l1/weekly-summary').reply(200, { summary });
  api.onGet(STYLE_URL).reply(200, { tone: 'warm', signOff: 'Sofia' });
  api.onPut(STYLE_URL).reply(({ data }) => [200, JSON.parse(data)]);
  api.onPost(`${STYLE_URL}/preview`).reply(({ data }) => {
    const { tone, signOff } = JSON.parse(data);
    const suggestion = `A ${tone} reply from ${signOff}`;
    return [200, { reviewerName: 'Maya Keller', stars: 5, text: 'Superb.', suggestion }];
  });
  return server;
}
