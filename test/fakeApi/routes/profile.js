const GRACE_PERIOD_MS = 14 * 24 * 60 * 60_000;

export default function registerProfile(api) {
  api.handle('updateCurrentUser', ({ user, body }) => {
    const { notification_preferences: preferences, ...fields } = body;
    if ('email' in fields && fields.email !== user.email) {
      user.email_confirmed_at = null;
    }
    Object.assign(user.notification_preferences, preferences);
    return Object.assign(user, fields);
  });

  api.handle('requestDataDeletion', ({ user }) => {
    user.deletion_requested_at ??= new Date().toISOString();
    user.deletion_due_at ??= new Date(Date.now() + GRACE_PERIOD_MS).toISOString();
    return user;
  });

  api.handle('exportData', ({ user }) => ({
    exported_at: new Date().toISOString(),
    profile: user,
    sessions: [],
    push_devices: [],
    signatures: [],
    follows: [],
    initiatives: [],
    donations: [],
  }));

  api.handle('cancelDataDeletion', ({ user }) =>
    Object.assign(user, { deletion_requested_at: null, deletion_due_at: null }),
  );
}
