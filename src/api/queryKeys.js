/** The query keys of published initiatives and of the user's participation in them. */
export const initiativeKeys = {
  all: ['initiatives'],
  lists: ['initiatives', 'list'],
  list: (filters) => ['initiatives', 'list', filters],
  detail: (initiativeId) => ['initiatives', 'detail', initiativeId],
  // This key extends the detail's, so whatever invalidates the detail invalidates the counts.
  dailyCounts: (initiativeId) => [...initiativeKeys.detail(initiativeId), 'dailyCounts'],
  signed: ['me', 'signatures'],
  followed: ['me', 'follows'],
  signingStatus: (initiativeId) => ['me', 'signingStatus', initiativeId],
};
