import { createPage } from '../responses';

export default function registerMunicipalities(api) {
  const all = [
    { id: 1, name: 'Rīgas valstspilsēta', signature_threshold: 2000 },
    { id: 5, name: 'Liepājas valstspilsēta', signature_threshold: 300 },
    { id: 14, name: 'Cēsu novads', signature_threshold: 300 },
    { id: 21, name: 'Ķekavas novads', signature_threshold: 300 },
  ];

  api.handle('listMunicipalities', () => createPage(all));

  return { all, find: (id) => all.find((municipality) => municipality.id === id) };
}
