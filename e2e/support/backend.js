/** Test data, created through the fixture routes and the fake services' control API. */
const { randomUUID } = require('node:crypto');

const { expect } = require('@playwright/test');

async function sendRequest(method, url, body, headers = {}) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

function callApi(method, path, body, token) {
  const headers = token && { Authorization: `Bearer ${token}` };
  return sendRequest(method, process.env.E2E_API_URL + path, body, headers);
}

function callFakes(method, path, body) {
  return sendRequest(method, `${process.env.E2E_FAKES_URL}/control${path}`, body);
}

/** Creates a Google listing with `reviews`, and a location that has imported them. */
async function createLocation({ name = 'Trattoria Alba', reviews = [], isConnected = true } = {}) {
  const { name: listingName } = await callFakes('POST', '/google/listings', { title: name });
  const { ids } = await callFakes('POST', '/google/reviews/bulk', { listingName, reviews });
  const { refreshToken } = await callFakes('POST', '/google/refresh-tokens');
  const connection = isConnected && { listingName, refreshToken };
  const { id } = await callApi('POST', '/e2e/locations', { name, ...connection });
  return { id, name, listingName, googleReviewIds: ids };
}

/** Creates a member with `role` at each location. The result has a session token for `callApi`. */
async function createMember(locations, { role = 'owner', displayName = 'Sofia Conti' } = {}) {
  const credentials = { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  const locationRoles = Object.fromEntries(locations.map(({ id }) => [id, role]));
  await callApi('POST', '/e2e/members', { ...credentials, displayName, locationRoles });
  const { token, member } = await callApi('POST', '/auth/login', credentials);
  return { ...credentials, id: member.id, token };
}

async function addGoogleReview({ listingName }, review) {
  const { id } = await callFakes('POST', '/google/reviews', { listingName, ...review });
  return id;
}

async function getGoogleReply(googleReviewId) {
  const { reply } = await callFakes('GET', `/google/reviews/${googleReviewId}`);
  return reply?.text;
}

/** Makes the listing answer replies with HTTP `status`. A null status ends the failure. */
function setGoogleReplyFailure({ listingName }, status) {
  return callFakes('PUT', '/google/failure', { listingName, status, onlyReplies: true });
}

async function waitForMail(recipient) {
  const listMail = async () =>
    (await callFakes('GET', `/mail?recipient=${encodeURIComponent(recipient)}`)).items;
  await expect.poll(listMail).not.toHaveLength(0);
  const mail = (await listMail()).at(-1);
  return { ...mail, link: mail.text.match(/http\S+/)?.[0] };
}

module.exports = {
  addGoogleReview,
  callApi,
  callFakes,
  createLocation,
  createMember,
  getGoogleReply,
  setGoogleReplyFailure,
  waitForMail,
};
