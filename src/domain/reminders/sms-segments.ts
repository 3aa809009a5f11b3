const GSM_BASIC_CHARACTERS =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';
/** Each takes two septets. */
const GSM_EXTENDED_CHARACTERS = '^{}\\[]~|€\f';

const GSM_CAPACITY = { single: 160, multipart: 153 };
const UCS2_CAPACITY = { single: 70, multipart: 67 };

export interface SmsSize {
  segmentCount: number;
  /** The first character outside GSM-7, which forces the whole text into UCS-2. */
  nonGsmCharacter: string | null;
}

function isGsmCharacter(character: string): boolean {
  return GSM_BASIC_CHARACTERS.includes(character) || GSM_EXTENDED_CHARACTERS.includes(character);
}

export function measureSms(text: string): SmsSize {
  const characters = [...text];
  const nonGsmCharacter = characters.find((character) => !isGsmCharacter(character)) ?? null;
  const isGsm = nonGsmCharacter === null;
  const capacity = isGsm ? GSM_CAPACITY : UCS2_CAPACITY;
  const widths = characters.map((character) =>
    isGsm && GSM_EXTENDED_CHARACTERS.includes(character) ? 2 : character.length,
  );
  if (widths.reduce((sum, width) => sum + width, 0) <= capacity.single) return { segmentCount: 1, nonGsmCharacter };

  // An escape sequence or a surrogate pair is never split between segments.
  let segmentCount = 1;
  let usedWidth = 0;
  for (const width of widths) {
    if (usedWidth + width > capacity.multipart) {
      segmentCount += 1;
      usedWidth = 0;
    }
    usedWidth += width;
  }
  return { segmentCount, nonGsmCharacter };
}
