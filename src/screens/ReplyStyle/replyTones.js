/** The RadioList options of the tone. */
export const REPLY_TONES = [
  { value: 'warm', label: 'Warm', description: 'Friendly and personal', icon: 'heart-outline' },
  { value: 'formal', label: 'Formal', description: 'Polite and polished', icon: 'ribbon-outline' },
  {
    value: 'playful',
    label: 'Playful',
    description: 'Light-hearted, with happy guests only',
    icon: 'happy-outline',
  },
];
