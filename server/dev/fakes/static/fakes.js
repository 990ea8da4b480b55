// Submits each form with a data-method attribute to the /control API as JSON, then reloads.

function readFormValues(form) {
  const inputs = [...form.elements].filter((input) => input.name);
  return Object.fromEntries(
    inputs.map((input) => [
      input.name,
      input.type === 'checkbox' ? input.checked : input.value || null,
    ]),
  );
}

async function submitForm(event) {
  event.preventDefault();
  const form = event.target;
  const response = await fetch(form.action, {
    method: form.dataset.method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(readFormValues(form)),
  });
  if (response.ok) {
    location.reload();
  } else {
    alert(`HTTP ${response.status}: ${await response.text()}`);
  }
}

for (const form of document.querySelectorAll('form[data-method]')) {
  form.addEventListener('submit', submitForm);
}
for (const form of document.querySelectorAll('form[data-submit-on-change]')) {
  form.addEventListener('change', () => form.requestSubmit());
}
