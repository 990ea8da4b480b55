const CONTACT_LINK = /^(tel:|mailto:|https:\/\/wa\.me\/)/;

/** expo-linking's web build would replace the app's page, and has no system settings to open. */
export const browserExternalLinks = {
  async openUrl(url) {
    if (CONTACT_LINK.test(url)) {
      // The preview contacts nobody. The end-to-end tests read the link from this dialog.
      window.alert(`On a phone, this opens ${url}`);
    } else {
      window.open(url, '_blank', 'noopener');
    }
  },
  async openSettings() {
    window.alert('On a phone, this opens the system settings for Dinewick.');
  },
};
