import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { usePushPermission } from '@/hooks/usePush';
import { claimPrompt } from '@/services/prompts';

const PUSH_CONFIRMATION = {
  title: 'Turn on notifications?',
  message: 'Hear at once when you get a referral or a thank-you, or when a chapter meeting moves.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

/** Asks a member once to complete their profile, and then, back on the tabs, once to allow notifications. */
export function FirstSignInPrompts(): null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { pushGateway, dialogs, crashReporter } = useDependencies();
  const { id, isProfileComplete } = useCurrentMember();
  const { requestPermission } = usePushPermission();

  const showNextPrompt = useEffectEvent(async () => {
    if (!isProfileComplete && (await claimPrompt('profile', id))) {
      navigation.navigate('EditProfile', { isFirstSignIn: true });
    } else if ((await pushGateway.getPermission()) === 'undetermined' && (await claimPrompt('push', id))) {
      if (await dialogs.confirm(PUSH_CONFIRMATION)) await requestPermission();
    }
  });
  useEffect(() => {
    if (isFocused) showNextPrompt().catch(crashReporter.reportError);
  }, [isFocused, crashReporter]);

  return null;
}
