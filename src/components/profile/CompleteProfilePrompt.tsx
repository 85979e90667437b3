import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { claimProfilePrompt } from '@/services/profilePrompt';

/** Opens "Complete your profile" once for a member who has never saved theirs. */
export function CompleteProfilePrompt(): null {
  const navigation = useNavigation();
  const { crashReporter } = useDependencies();
  const { id, isProfileComplete } = useCurrentMember();

  useEffect(() => {
    if (isProfileComplete) return;
    claimProfilePrompt(id).then((isFirstTime) => {
      if (isFirstTime) navigation.navigate('EditProfile', { isFirstSignIn: true });
    }, crashReporter.reportError);
  }, [id, isProfileComplete, navigation, crashReporter]);

  return null;
}
