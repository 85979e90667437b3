import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OutboxEntryBanner } from '@/components/outbox/OutboxEntryBanner';
import { TestimonialCard } from '@/components/testimonials/TestimonialCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextButton } from '@/components/ui/TextButton';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import type { CachedProfile } from '@/hooks/useMembers';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useOutboxTestimonials, useRequestTestimonial } from '@/hooks/useTestimonials';
import { toMemberSummary } from '@/utils/memberSummary';
import { toEditDraft } from '@/utils/testimonials';
import { formatNumber, getFirstName, joinDetails } from '@/utils/text';

interface ProfileTestimonialsProps {
  profile: CachedProfile;
  isOwn: boolean;
  /** Shown in place of the testimonials while the profile comes from a cached list. */
  fallback: ReactNode;
}

export function ProfileTestimonials({ profile, isOwn, fallback }: ProfileTestimonialsProps): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { outboxEntry, text } = useOutboxTestimonials().find(({ aboutMemberId }) => aboutMemberId === profile.id) ?? {};
  const { verifiedCount = 0, newest = [], writtenByCaller, isRequestedByCaller } = profile.testimonials ?? {};
  const isSaved = writtenByCaller?.text === text;
  const firstName = getFirstName(profile.fullName);
  const openReceived = () => openTab({ screen: 'Activity', params: { section: 'testimonials', segment: 'received' } });

  const actions = isOwn ? (
    <TextButton label="Manage" isInline onPress={openReceived} />
  ) : (
    <TestimonialActions profile={profile} canWrite={!outboxEntry || isSaved} />
  );

  return (
    <>
      <SectionHeading trailing={actions}>
        {joinDetails('Testimonials', verifiedCount > 0 && formatNumber(verifiedCount))}
      </SectionHeading>
      <OutboxEntryBanner entry={outboxEntry} />
      {writtenByCaller?.status === 'written' && (
        <Banner tone="info" icon="hourglass-outline" message={`Yours is waiting for ${firstName}’s approval.`} />
      )}
      {isRequestedByCaller && (
        <Banner tone="neutral" icon="ribbon-outline" message={`You’ve asked ${firstName} to write one about you.`} />
      )}
      {!profile.testimonials && fallback}
      {profile.testimonials?.verifiedCount === 0 && (
        <RowGroup>
          <ListRow
            leading={<IconDisc {...ACTIVITY_ICONS.testimonial} />}
            title="No testimonials yet"
            subtitle={`They show here once ${isOwn ? 'you approve' : `${firstName} approves`} them`}
          />
        </RowGroup>
      )}
      {newest.map((testimonial) => (
        <TestimonialCard key={testimonial.id} testimonial={testimonial} />
      ))}
      {verifiedCount > newest.length && (
        <Button
          label={`See all ${formatNumber(verifiedCount)} testimonials`}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('MemberTestimonials', { memberId: profile.id })}
        />
      )}
    </>
  );
}

function TestimonialActions({ profile, canWrite }: { profile: CachedProfile; canWrite: boolean }): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const request = useAsyncAction(useRequestTestimonial().mutateAsync);
  const { writtenByCaller, isRequestedByCaller } = profile.testimonials ?? {};
  const draft = writtenByCaller ? toEditDraft(writtenByCaller) : undefined;
  const openForm = () => navigation.navigate('TestimonialForm', { aboutMember: toMemberSummary(profile), draft });
  return (
    <Row gap="lg">
      {profile.status !== 'expired' && !isRequestedByCaller && (
        <TextButton label="Request one" isInline onPress={() => runIfActive(() => request.run(profile))} />
      )}
      {canWrite && (
        <TextButton label={draft ? 'Edit yours' : 'Write one'} isInline onPress={() => runIfActive(openForm)} />
      )}
    </Row>
  );
}
