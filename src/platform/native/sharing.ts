import {Platform} from 'react-native';
import Share, {Social} from 'react-native-share';
import type {Sharing} from '../sharing';
import {nativeFileStore} from './fileStore';

export const nativeSharing: Sharing = {
  async shareFile({path, mimeType}) {
    const url = nativeFileStore.getUri(path);
    const {success} = await Share.open({url, type: mimeType, failOnCancel: false});
    return success ? 'shared' : 'dismissed';
  },

  async composeMail({recipient, subject, body, attachment}) {
    const url = nativeFileStore.getUri(attachment.path);
    // On iOS, shareSingle never settles without a message.
    const options = {
      url,
      type: attachment.mimeType,
      email: recipient,
      subject,
      message: body || ' ',
    };
    if (Platform.OS === 'android') {
      // Android's shareSingle would prefer Gmail to the user's mail app.
      await Share.open({...options, failOnCancel: false});
      return 'opened';
    }
    const filename = attachment.path.replace(/^.*\/|\.[^.]*$/g, '');
    // It rejects when Mail has no account.
    return Share.shareSingle({...options, filename, social: Social.Email}).then(
      () => 'opened',
      () => 'noMailAccount',
    );
  },
};
