import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { HeroSkeleton, RowsSkeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@/constants/theme';
import { useAuth } from '@/context/AuthContext';
import { MemberProvider } from '@/context/MemberContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useCurrentMemberQuery } from '@/hooks/useCurrentMember';
import { useRefetchOnClaimsChange } from '@/hooks/useRefetchOnClaimsChange';

/** Renders its children once the member's record is at hand, which after the first sign-in is from the cache. */
export function CurrentMemberLoader({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const query = useCurrentMemberQuery();
  const signOut = useAuth((state) => state.signOut);
  useRefetchOnClaimsChange();
  if (query.data) return <MemberProvider member={query.data}>{children}</MemberProvider>;

  const isUnavailable = query.isError || query.isPaused;
  const skeleton = (
    <>
      <SkeletonBlock width="60%" height={MIN_TOUCH_SIZE} radius={RADII.pill} />
      <HeroSkeleton height={168} />
      <HeroSkeleton />
      <RowsSkeleton count={3} />
    </>
  );
  return (
    <SafeAreaView style={[styles.screen, isUnavailable && styles.centered]}>
      <QueryFallback query={query} skeleton={skeleton} />
      {isUnavailable && <TextButton label="Sign out" onPress={signOut} />}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, padding: SCREEN_MARGIN, backgroundColor: colors.background },
  centered: { justifyContent: 'center' },
}));
