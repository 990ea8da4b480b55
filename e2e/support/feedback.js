/** Steps of a guest on the feedback page, and of a member in the Feedback tab. */
const { randomUUID } = require('node:crypto');

const { expect, getButton } = require('./app');
const { callApi } = require('./backend');

const DANIEL = {
  rating: 2,
  message: 'The cake we ordered never came.',
  name: 'Daniel Roth',
  phone: '020 7946 0123',
  email: 'daniel@example.com',
};

const getGuestPageUrl = (location) => `${process.env.E2E_API_URL}/f/${location.id}`;

/** `photo` is an argument of Playwright's `setInputFiles`. */
async function fillGuestForm(page, fields) {
  const { rating, message, name, phone, email, photo } = { ...DANIEL, ...fields };
  await page.getByRole('radio', { name: `${rating} out of 5` }).check();
  await page.getByLabel('What would you like to tell us?').fill(message);
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Phone').fill(phone);
  await page.getByLabel('Email').fill(email);
  if (photo) await page.getByLabel('Photo').setInputFiles(photo);
}

async function sendGuestFeedback(page, location, fields) {
  await page.goto(getGuestPageUrl(location));
  await fillGuestForm(page, fields);
  await getButton(page, 'Send feedback').click();
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
}

/** Submits the guest form without a browser. `photo` is a Blob. */
async function postGuestFeedback(location, fields) {
  const body = new FormData();
  for (const entry of Object.entries({ ...DANIEL, form_token: randomUUID(), ...fields })) {
    body.append(...entry);
  }
  const response = await fetch(getGuestPageUrl(location), { method: 'POST', body });
  expect(response.status).toBe(200);
}

async function getNewestCase(location, { token }) {
  const { items } = await callApi('GET', `/locations/${location.id}/feedback`, undefined, token);
  return callApi('GET', `/feedback/${items[0].id}`, undefined, token);
}

function openFeedbackTab(page) {
  return page.getByRole('tab', { name: /^Feedback/ }).click();
}

async function openCase(page, guestName = DANIEL.name) {
  await openFeedbackTab(page);
  await getButton(page, new RegExp(`^${guestName}`)).click();
  await page.getByLabel('Notes', { exact: true }).waitFor();
}

/** Presses a contact button, and returns the link that the preview's fake reports. */
async function pressContactButton(page, name) {
  const messagePromise = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });
  await getButton(page, name).click();
  return (await messagePromise).split(' ').at(-1);
}

module.exports = {
  fillGuestForm,
  getGuestPageUrl,
  getNewestCase,
  openCase,
  openFeedbackTab,
  postGuestFeedback,
  pressContactButton,
  sendGuestFeedback,
};
