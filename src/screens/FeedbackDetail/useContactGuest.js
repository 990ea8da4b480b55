import { showToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useCurrentLocation, useDraft, useMember } from '../../session';
import { getContactKey } from '../Feedback/caseDrafts';

/**
 * Returns a function for each contact channel. Once its link opens, an open case is
 * recorded as contacted, offline too.
 *
 * @param {import('../../api/feedback').FeedbackCase} feedbackCase
 */
export function useContactGuest(feedbackCase) {
  const { id: caseId, locationId, status, guestName, phone, whatsappNumber, email } = feedbackCase;
  const { externalLinks } = useServices();
  const { displayName } = useMember();
  const locationName = useCurrentLocation().name;
  const { saveDraft } = useDraft(getContactKey(caseId));

  async function openLink(url, failureMessage) {
    try {
      // Not `canOpenURL`: Android answers false for apps that the manifest does not list.
      await externalLinks.openUrl(url);
    } catch {
      showToast(failureMessage, { tone: 'error' });
      return;
    }
    if (status === 'open') {
      saveDraft({ caseId, locationId });
    }
  }

  const greeting = `Hello ${guestName}, this is ${displayName} from ${locationName}. Thank you for your feedback.`;
  const subject = `Your feedback to ${locationName}`;

  return {
    callGuest: () => openLink(`tel:${phone}`, 'This device can’t make phone calls.'),
    messageGuest: () =>
      openLink(
        `https://wa.me/${whatsappNumber}?text=${encodeURIComponent(greeting)}`,
        'This device can’t open WhatsApp.',
      ),
    emailGuest() {
      // An address may hold `?` and `&`, which would otherwise start header fields.
      const recipient = email.split('@').map(encodeURIComponent).join('@');
      return openLink(
        `mailto:${recipient}?subject=${encodeURIComponent(subject)}`,
        'This device has no email app set up.',
      );
    },
  };
}
