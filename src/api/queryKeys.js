/** The query keys of published initiatives and of the user's participation in them. */
export const initiativeKeys = {
  all: ['initiatives'],
  lists: ['initiatives', 'list'],
  list: (filters) => ['initiatives', 'list', filters],
  detail: (initiativeId) => ['initiatives', 'detail', initiativeId],
  signed: ['me', 'signatures'],
  followed: ['me', 'follows'],
  signingStatus: (initiativeId) => ['me', 'signingStatus', initiativeId],
};
