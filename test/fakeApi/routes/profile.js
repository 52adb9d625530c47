export default function registerProfile(api) {
  api.handle('updateCurrentUser', ({ user, body }) => Object.assign(user, body));
}
