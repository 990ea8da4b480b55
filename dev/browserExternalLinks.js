/** expo-linking's web build would replace the app's page, and has no system settings to open. */
export const browserExternalLinks = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    window.alert('On a phone, this opens the system settings for Dinewick.');
  },
};
