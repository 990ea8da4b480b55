import { buildPage, RIVERSIDE } from './builders';
import { createFakeServer } from './fakeServer';
import { press, renderApp } from './renderApp';

const NOT_FOUND = [404, { code: 'not_found', message: 'Not found' }];

export function buildCase(fields) {
  return {
    id: 'c1',
    locationId: RIVERSIDE.id,
    guestName: 'Daniel Roth',
    rating: 2,
    message: 'The cake we ordered never came.',
    phone: '+442079460123',
    formattedPhone: '+44 20 7946 0123',
    whatsappNumber: '442079460123',
    email: 'daniel@example.com',
    photoStatus: 'none',
    createdAt: '2027-01-10T21:10:00Z',
    status: 'open',
    closedAt: null,
    closedBy: null,
    closedByName: null,
    notes: '',
    notesVersion: 0,
    notesEditorName: null,
    ...fields,
  };
}

function buildCaseRow({ id, guestName, rating, message, createdAt, status }) {
  return { id, guestName, rating, snippet: message, createdAt, status, isUnread: false };
}

/** Changes `feedbackCase` as the server does, and returns the response. */
export function applyCaseChange(feedbackCase, { status, notes, notesVersion }) {
  if (notes !== undefined && notes !== feedbackCase.notes) {
    if (notesVersion !== feedbackCase.notesVersion) {
      return [409, { code: 'notes_changed', message: 'Someone else changed these notes' }];
    }
    Object.assign(feedbackCase, { notes, notesVersion: notesVersion + 1 });
  }
  if (status === 'closed') {
    const closedAt = new Date().toISOString();
    Object.assign(feedbackCase, { status, closedAt, closedByName: 'Sofia Rossi' });
  } else if (status === 'open' || (status && feedbackCase.status === 'open')) {
    Object.assign(feedbackCase, { status, closedAt: null, closedByName: null });
  }
  return [200, feedbackCase];
}

/** A fake server that also answers feedback requests from `server.cases`. */
function createFeedbackServer({ cases = [], ...options } = {}) {
  const server = Object.assign(createFakeServer(options), { cases });
  const { api } = server;
  const findCase = (url) => server.cases.find(({ id }) => url === `/feedback/${id}`);

  api.onGet('/locations/l1/feedback-link').reply(200, { url: 'https://example.com/f/l1' });
  api.onGet('/locations/l1/feedback').reply(({ params }) => {
    const isClosedFilter = params.filter === 'closed';
    const matches = server.cases.filter(({ status }) => (status === 'closed') === isClosedFilter);
    return [200, buildPage(matches.map(buildCaseRow))];
  });
  api
    .onGet(/^\/feedback\/\w+$/)
    .reply(({ url }) => (findCase(url) ? [200, findCase(url)] : NOT_FOUND));
  api
    .onPatch('/feedback/c1')
    .reply(({ url, data }) =>
      findCase(url) ? applyCaseChange(findCase(url), JSON.parse(data)) : NOT_FOUND,
    );
  api.onDelete('/feedback/c1').reply(({ url }) => {
    server.cases = server.cases.filter((item) => item !== findCase(url));
    return [204];
  });
  return server;
}

export async function openFeedbackTab(options) {
  const app = await renderApp({ server: createFeedbackServer(options) });
  await press(/^Feedback/, 'tab');
  return app;
}

/** Opens Daniel Roth's case. The result's `storedCase` is the server's copy. */
export async function openCase(fields, options) {
  const storedCase = buildCase(fields);
  const app = await openFeedbackTab({ cases: [storedCase], ...options });
  await press(/^Daniel Roth/);
  return { ...app, storedCase };
}
