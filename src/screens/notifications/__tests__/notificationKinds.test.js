import { getKindAppearance, getSubjectRoute } from '../notificationKinds';

test.each([
  ['news', { name: 'NewsDetail', params: { newsId: 'id' } }],
  ['rejected', { name: 'MyInitiativeDetail', params: { initiativeId: 'id' } }],
  ['submitted', { name: 'InitiativeDetail', params: { initiativeId: 'id' } }],
])('a notification of the kind %s opens %j', (kind, expectedRoute) => {
  expect(getSubjectRoute({ kind, subject_id: 'id' })).toEqual(expectedRoute);
});

test('a kind from a newer server has a neutral appearance', () => {
  expect(getKindAppearance('unknown_kind').tone).toBe('neutral');
});
