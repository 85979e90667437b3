import type { ReactNode } from 'react';

import { ContactTiles } from '@/components/profile/ContactTiles';
import { OwnProfileActions } from '@/components/profile/OwnProfileActions';
import { ProfileDetails } from '@/components/profile/ProfileDetails';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { ProfileTestimonials } from '@/components/profile/ProfileTestimonials';
import { SharedActivitySection } from '@/components/profile/SharedActivitySection';
import { UnlistedProfile } from '@/components/profile/UnlistedProfile';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { QueryContent } from '@/components/ui/ScrollContent';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { CardsSkeleton, HeroSkeleton, RowsSkeleton } from '@/components/ui/Skeleton';
import { useDependencies } from '@/context/DependenciesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useMemberProfile, type CachedProfile } from '@/hooks/useMembers';
import type { ScreenProps } from '@/types/navigation';
import { buildVCardFile } from '@/utils/vCard';

const SKELETON = (
  <>
    <HeroSkeleton height={146} />
    <HeroSkeleton height={88} />
    <CardsSkeleton count={2} />
  </>
);

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactNode {
  const { memberId } = route.params;
  const { sharing } = useDependencies();
  const isOwn = useCurrentMember().id === memberId;
  const query = useMemberProfile(memberId);
  const listing = query.data?.listing ?? 'listed';
  const shareContact = useAsyncAction(async () => query.data && sharing.shareTextFile(buildVCardFile(query.data)));

  function renderHeaderButton(): ReactNode {
    if (isOwn)
      return <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />;
    if (!query.data || listing !== 'listed') return null;
    return <IconButton icon="share-outline" label="Share contact" onPress={shareContact.run} />;
  }

  function renderProfile(profile: CachedProfile): ReactNode {
    if (listing !== 'listed') return <UnlistedProfile fullName={profile.fullName} reason={listing} />;
    const fallback = <SectionFallback query={query} skeleton={<RowsSkeleton count={1} />} />;
    return (
      <>
        <ProfileHero profile={profile} />
        {isOwn ? <OwnProfileActions onShare={shareContact.run} /> : <ContactTiles member={profile} />}
        <ProfileDetails member={profile} />
        {!isOwn && <SharedActivitySection profile={profile} fallback={fallback} />}
        <ProfileTestimonials profile={profile} isOwn={isOwn} fallback={fallback} />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Profile" trailing={renderHeaderButton()} />}>
      <QueryContent query={query} skeleton={SKELETON}>
        {renderProfile}
      </QueryContent>
    </Screen>
  );
}
