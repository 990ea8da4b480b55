// Conveniences for the feedback form. The server repeats each check, so it works without them.
const message = document.getElementById('message');
const photo = document.getElementById('photo');
const preview = document.getElementById('photo-preview');
const previewImage = preview.querySelector('img');
const sendButton = document.getElementById('send');
const sendLabel = sendButton.textContent;

function checkMessageLength() {
  const excessCount = [...message.value.trim()].length - Number(message.dataset.maxLength);
  message.setCustomValidity(
    excessCount > 0 ? `Shorten your message by ${excessCount.toLocaleString('en')} characters` : '',
  );
}

function showSelectedPhoto() {
  const [file] = photo.files;
  const isOversized = file?.size > Number(photo.dataset.maxBytes);
  photo.setCustomValidity(isOversized ? photo.dataset.oversizedMessage : '');
  photo.reportValidity();
  preview.hidden = !file;
  previewImage.hidden = true;
  if (file) {
    URL.revokeObjectURL(previewImage.src);
    previewImage.src = URL.createObjectURL(file);
  }
}

message.addEventListener('input', checkMessageLength);
photo.addEventListener('change', showSelectedPhoto);
previewImage.addEventListener('load', () => {
  previewImage.hidden = false;
});
preview.querySelector('button').addEventListener('click', () => {
  photo.value = '';
  showSelectedPhoto();
});
sendButton.form.addEventListener('submit', () => {
  sendButton.textContent = 'Sending…';
});
window.addEventListener('pageshow', () => {
  sendButton.textContent = sendLabel;
});
