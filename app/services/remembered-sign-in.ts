import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@ripieno/contract/accounts/schemas';

export const SIGN_IN_KEY = 'sign-in';

/** What the next start must know before the server answers. It holds no secret. */
interface RememberedSignIn {
  user?: User;
  /** The user signed out, but the server has not heard, so a browser still holds its cookie. */
  signOutPending?: boolean;
  /** The server refused the account. Other tabs get the reason from their own next request. */
  isBarred?: boolean;
}

export async function recallSignIn(): Promise<RememberedSignIn> {
  try {
    return JSON.parse((await AsyncStorage.getItem(SIGN_IN_KEY)) ?? '{}') as RememberedSignIn;
  } catch {
    return {};
  }
}

export async function rememberSignIn(signIn: RememberedSignIn): Promise<void> {
  // Storage that is full or switched off must not keep anyone from signing in or out.
  await AsyncStorage.setItem(SIGN_IN_KEY, JSON.stringify(signIn)).catch(console.warn);
}
