export default function registerProfile(api) {
  api.handle('updateCurrentUser', ({ user, body }) => {
    const { notification_preferences: preferences, ...fields } = body;
    if ('email' in fields && fields.email !== user.email) {
      user.email_confirmed_at = null;
    }
    Object.assign(user.notification_preferences, preferences);
    return Object.assign(user, fields);
  });
}
