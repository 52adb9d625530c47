const EPC_HEADER = ['BCD', '002', '1', 'SCT'];
const CHARITY_PURPOSE_CODE = 'CHAR';

/** `LV80 BANK 0000 4351 9500 1` */
export function formatIban(iban) {
  return iban.match(/.{1,4}/g).join(' ');
}

/**
 * Builds the text of an EPC069-12 QR code (version 002, UTF-8), from which a banking app fills in
 * a transfer. Without `amountCents`, the payer enters the amount.
 */
export function buildEpcPayload({ bic = '', recipient, iban, reference }, amountCents) {
  const amount = amountCents ? `EUR${(amountCents / 100).toFixed(2)}` : '';
  const structuredReference = '';
  return [
    ...EPC_HEADER,
    bic,
    recipient,
    iban,
    amount,
    CHARITY_PURPOSE_CODE,
    structuredReference,
    reference,
  ].join('\n');
}
