import type { ReactNode } from 'react';

import { ContactTiles } from '@/components/profile/ContactTiles';
import { ProfileDetails } from '@/components/profile/ProfileDetails';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { SharedActivitySection } from '@/components/profile/SharedActivitySection';
import { UnlistedProfile } from '@/components/profile/UnlistedProfile';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { QueryContent } from '@/components/ui/ScrollContent';
import { CardsSkeleton, HeroSkeleton } from '@/components/ui/Skeleton';
import { useDependencies } from '@/context/DependenciesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useMemberProfile } from '@/hooks/useMembers';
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

  const headerButton = isOwn ? (
    <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
  ) : (
    query.data &&
    listing === 'listed' && <IconButton icon="share-outline" label="Share contact" onPress={shareContact.run} />
  );
  const ownButtons = (
    <Row>
      <Button
        label="Edit profile"
        icon="create-outline"
        size="small"
        fill
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Button
        label="Share contact"
        icon="share-outline"
        variant="secondary"
        size="small"
        fill
        onPress={shareContact.run}
      />
    </Row>
  );

  return (
    <Screen header={<ScreenHeader title="Profile" trailing={headerButton} />}>
      <QueryContent query={query} skeleton={SKELETON}>
        {(profile) =>
          listing === 'listed' ? (
            <>
              <ProfileHero profile={profile} />
              {isOwn ? ownButtons : <ContactTiles member={profile} />}
              <ProfileDetails member={profile} />
              {profile.sharedActivity && <SharedActivitySection member={profile} activity={profile.sharedActivity} />}
              {!profile.testimonials && !query.isPaused && (
                <QueryFallback query={query} skeleton={<CardsSkeleton count={1} />} />
              )}
            </>
          ) : (
            <UnlistedProfile fullName={profile.fullName} reason={listing} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
