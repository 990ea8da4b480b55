/** Steps that connect the fake APNs and FCM servers to the app's FakePushGateway. */
const { expect } = require('@playwright/test');

const { callFakes } = require('./backend');

/** Sets FakePushGateway's options for every later start of the app. */
function setPushOptions(page, options) {
  return page.addInitScript((pushOptions) => {
    globalThis.DINEWICK_PUSH_OPTIONS = { ...globalThis.DINEWICK_PUSH_OPTIONS, ...pushOptions };
  }, options);
}

/** Returns the device's token once the server has it. */
async function waitForRegistration(page) {
  const tokenHandle = await page.waitForFunction(() => {
    const { registrations, token } = globalThis.DINEWICK_PUSH_GATEWAY;
    return registrations.includes(token) && token;
  });
  return tokenHandle.jsonValue();
}

/** Returns the first message for `token`, with `data` read from its payload as a phone reads it. */
async function waitForPush(token) {
  const service = token.type === 'ios' ? 'apns' : 'fcm';
  const listMessages = async () =>
    (await callFakes('GET', `/push/${service}/messages?token=${token.data}`)).items;
  await expect.poll(listMessages).not.toHaveLength(0);
  const [{ title, body, payload }] = await listMessages();
  const data = service === 'apns' ? payload.body : JSON.parse(payload.message.data.body);
  return { title, body, data };
}

function fireNotification(page, { data }, options) {
  return page.evaluate(
    (fireArguments) => globalThis.DINEWICK_PUSH_GATEWAY.fireNotification(...fireArguments),
    [data, options],
  );
}

function tapNotification(page, push) {
  return fireNotification(page, push, { isTap: true });
}

module.exports = {
  fireNotification,
  setPushOptions,
  tapNotification,
  waitForPush,
  waitForRegistration,
};
