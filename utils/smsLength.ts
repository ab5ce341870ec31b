import { SegmentedMessage } from 'sms-segments-calculator';

interface SmsLength {
  /** An emoji counts as one. */
  characterCount: number;
  segmentCount: number;
  /** The first character outside GSM-7, which makes the whole text UCS-2. */
  ucs2Character?: string;
}

export function measureSmsLength(text: string): SmsLength {
  const message = new SegmentedMessage(text);
  return {
    characterCount: message.graphemes.length,
    segmentCount: text === '' ? 0 : message.segmentsCount,
    ucs2Character: message.getNonGsmCharacters()[0],
  };
}
