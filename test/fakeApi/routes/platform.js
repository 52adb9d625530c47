export default function registerPlatform(api) {
  const config = {
    identification_methods: ['bank_1', 'bank_2', 'bank_3', 'bank_4', 'esign'],
    parliament_threshold: 10_000,
    stores_sealed_personal_codes: false,
    sends_email: true,
    donation_methods: ['card', 'bank_transfer'],
    bank_transfer: {
      recipient: 'Biedrība Rosini',
      iban: 'LV80BANK0000435195001',
      reference: 'Ziedojums',
    },
  };

  api.handle('getHealth', () => ({ status: 'ok' }));
  api.handle('getConfig', () => config);

  return { config };
}
