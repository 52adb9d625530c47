import { Platform, Share } from 'react-native';

export const share = {
  /** Opens the system share sheet with a link. */
  async shareLink({ title, url }) {
    // Android ignores the `url` field, so there the link is part of the message.
    const content =
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
    await Share.share(content, { subject: title, dialogTitle: title });
  },
};
