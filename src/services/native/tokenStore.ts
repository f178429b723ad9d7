import type * as Keychain from 'react-native-keychain';
import type {TokenStore} from '../services';

type KeychainLibrary = Pick<
  typeof Keychain,
  | 'ACCESSIBLE'
  | 'STORAGE_TYPE'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>;

const SERVICE = 'app.pelletry.session';

export function createTokenStore(keychain: KeychainLibrary): TokenStore {
  return {
    async load() {
      const credentials = await keychain.getGenericPassword({service: SERVICE});
      return credentials ? JSON.parse(credentials.password) : null;
    },

    async save(tokens) {
      const result = await keychain.setGenericPassword(
        'tokens',
        JSON.stringify(tokens),
        {
          service: SERVICE,
          // A sync can rotate the tokens just after the screen locks. A backup
          // cannot restore a THIS_DEVICE_ONLY item on another device.
          accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        },
      );
      if (!result) {
        throw new Error(`setGenericPassword failed for service ${SERVICE}`);
      }
    },

    async clear() {
      await keychain.resetGenericPassword({service: SERVICE});
    },
  };
}
