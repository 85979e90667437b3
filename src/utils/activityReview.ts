import { RECORD_KIND_CONNECTORS } from '@/constants/activityReview';
import type { ActivityRecord } from '@/types/api';

import { formatCount } from './text';

/** "Asha Rao thanked Bala Nair" */
export function describeParties({ kind, author, counterpart }: ActivityRecord): string {
  if (author.id === counterpart.id) return `${author.fullName}, self referral`;
  return `${author.fullName} ${RECORD_KIND_CONNECTORS[kind]} ${counterpart.fullName}`;
}

/** Who loses which points if the record is voided. */
export function describePointsLoss({ kind, author, counterpart, points }: ActivityRecord): string {
  if (points === 0) return 'No one loses points';
  if (kind === 'oneToOne') return `Both members lose ${formatCount(points, 'point')}`;
  return `${(kind === 'thankYouNote' ? counterpart : author).fullName} loses ${formatCount(points, 'point')}`;
}
