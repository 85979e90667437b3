import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useImageUrl } from '@/hooks/useImageUrl';
import type { MemberSummary } from '@/types/api';
import type { Tone } from '@/types/ui';
import { getInitials } from '@/utils/text';

import { AppText } from './AppText';
import { Disc } from './IconDisc';

const TONES: Tone[] = ['success', 'violet', 'danger', 'info', 'warning'];

interface AvatarProps {
  member: Pick<MemberSummary, 'fullName' | 'photoUrl'>;
  size?: number;
}

/** The member's photo, over initials that show until it has loaded. */
export function Avatar({ member, size = 44 }: AvatarProps): ReactNode {
  const photoUrl = useImageUrl(member.photoUrl, 'thumbnail');
  const tone = getNameTone(member.fullName);
  return (
    <Disc tone={tone} size={size}>
      <AppText variant="heading" color={tone} isFixedSize style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}>
        {getInitials(member.fullName)}
      </AppText>
      {photoUrl && (
        <Image source={photoUrl} recyclingKey={photoUrl} cachePolicy="memory-disk" style={StyleSheet.absoluteFill} />
      )}
    </Disc>
  );
}

function getNameTone(fullName: string): Tone {
  const characterCodeSum = [...fullName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[characterCodeSum % TONES.length] ?? 'primary';
}
