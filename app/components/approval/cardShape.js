/** Width over height of a license (ISO/IEC 7810 ID-1). */
export const CARD_RATIO = 85.6 / 54;
