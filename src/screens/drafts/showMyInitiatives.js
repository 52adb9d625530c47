/** Closes the stack screens, and shows the "My initiatives" segment of My activity. */
export function showMyInitiatives(navigation) {
  navigation.popTo('Tabs', { screen: 'Activity', params: { segment: 'mine' } });
}
