import { Share } from 'react-native';
import type { Sharing } from '../system';

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
