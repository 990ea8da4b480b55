/** Each `icon` also has an `-outline` variant. */
export const REPLY_TONES = {
  warm: { label: 'Warm', description: 'Friendly and personal', icon: 'heart' },
  formal: { label: 'Formal', description: 'Polite and polished', icon: 'ribbon' },
  playful: {
    label: 'Playful',
    description: 'Light-hearted, with happy guests only',
    icon: 'happy',
  },
};
