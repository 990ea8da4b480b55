import inputRules from '../../api/inputRules.json';
import { buildTextRules } from '../../utils/forms';
import { countUtf8Bytes, formatCount, formatNumber } from '../../utils/text';

export const MAX_REPLY_LENGTH = inputRules.ReplyInput.text.maxLength;

/** Google applies the limit to UTF-8 bytes, so a reply within the character limit can exceed it. */
function validateByteCount(text) {
  const excessByteCount = countUtf8Bytes(text.trim()) - MAX_REPLY_LENGTH;
  return (
    excessByteCount <= 0 ||
    `Google allows ${formatNumber(MAX_REPLY_LENGTH)} bytes, and accents and emoji take more than one each. ` +
      `This reply is ${formatCount(excessByteCount, 'byte')} too long.`
  );
}

export const REPLY_RULES = buildTextRules(inputRules.ReplyInput.text, {
  requiredMessage: 'Write a reply before posting',
  validate: { byteCount: validateByteCount },
});
