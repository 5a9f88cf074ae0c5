import { earlierLook } from '@social-gym/domain/leaderboard';
import { daysBetween, localDateOf } from '@social-gym/domain/time';
import { formatNumber } from '@social-gym/domain/weight';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { formatDate, shortDate, today } from '@/components/common/dates';
import { rememberLook, useLooks } from '@/store/leaderboard';

export interface Movement {
  isUp: boolean;
  /** "4 since Monday". */
  label: string;
}

function dayName(date: string): string {
  const age = daysBetween(date, today());
  if (age === 1) return 'yesterday';
  return age < 7 ? formatDate(date, 'EEEE') : shortDate(date);
}

/** How the rank has changed since the lifter looked at this board on an earlier day. */
export function useMovement(key: string, rank: number, fetchedAt: number): Movement | null {
  const date = localDateOf(fetchedAt);
  const earlier = useLooks((looks) => earlierLook(looks[key], date));
  const isLooking = useIsFocused();
  useEffect(() => {
    if (isLooking) rememberLook(key, { date, rank });
  }, [key, date, rank, isLooking]);

  if (!earlier || earlier.rank === rank) return null;
  const places = formatNumber(Math.abs(earlier.rank - rank));
  return { isUp: rank < earlier.rank, label: `${places} since ${dayName(earlier.date)}` };
}
