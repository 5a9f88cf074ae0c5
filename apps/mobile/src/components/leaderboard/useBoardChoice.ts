import { boardChoiceSchema, type BoardChoice } from '@social-gym/domain/leaderboard';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { boardKey, useLastBoard } from '@/store/leaderboard';

import { paramsOf } from './board-link';

/** The parts of an address that name a board. One that was mistyped counts as left out. */
function choiceIn(params: Record<string, unknown>): Partial<BoardChoice> {
  return Object.fromEntries(
    Object.entries(boardChoiceSchema.shape).flatMap(([name, schema]) => {
      const { data } = schema.safeParse(params[name]);
      return data ? [[name, data]] : [];
    }),
  );
}

/** The board on show. It lives in the address, and an address that names none opens the last one. */
export function useBoardChoice(): [BoardChoice, (choice: BoardChoice) => void] {
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const named = choiceIn(useLocalSearchParams());
  const last = useLastBoard(({ choice }) => choice);
  const choice = Object.keys(named).length > 0 ? { lift: last.lift, ...named } : last;
  const isInAddress = named.lift !== undefined;

  useEffect(() => {
    if (boardKey(choice) !== boardKey(last)) useLastBoard.setState({ choice });
    if (!isInAddress) navigation.setParams(paramsOf(choice));
  });

  return [choice, (next) => navigation.setParams(paramsOf(next))];
}
