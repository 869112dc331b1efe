import { useNavigation } from '@react-navigation/native';
import type { FollowTarget } from '../../model/follows.ts';

/** Opens a user's profile or an ensemble's public page. */
export function useOpenAuthor(): (author: FollowTarget) => void {
  const navigation = useNavigation();
  return ({ type, id }) =>
    type === 'user'
      ? navigation.navigate('Profile', { userId: id })
      : navigation.navigate('PublicPage', { ensembleId: id });
}
