import type { FavouriteDetails } from '@aste/domain/api/favourites';
import type { PlanStep } from '@aste/domain/plan';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '../../session/use-account.ts';
import { useIntentHandler, useRequestSignIn } from '../../session/use-intent.ts';
import { useFavourite } from '../favourites/use-favourites.ts';
import { useSaveDetails } from '../watching/use-save-details.ts';

type Ticks = FavouriteDetails['plan_ticks'];

interface PlanTicks {
  ticks: Ticks;
  toggleStep: (step: PlanStep) => void;
  errorText: string | undefined;
}

/** A tick shows at once, and reverts if it cannot be saved. The first one makes the lot a favourite. */
export function usePlanTicks(lotId: string): PlanTicks {
  const account = useAccount();
  const requestSignIn = useRequestSignIn();
  const { saveDetails, errorText } = useSaveDetails(lotId);
  const [pendingTicks, setPendingTicks] = useState<Ticks>({});
  const ticks = { ...useFavourite(lotId)?.plan_ticks, ...pendingTicks };

  async function saveTick(step: PlanStep, isDone: boolean) {
    if (step in pendingTicks) return;
    setPendingTicks((current) => ({ ...current, [step]: isDone }));
    await saveDetails({ plan_ticks: { [step]: isDone } });
    setPendingTicks(({ [step]: _settled, ...others }) => others);
  }
  useIntentHandler('planStep', ({ step }) => void saveTick(step, true), useIsFocused());

  return {
    ticks,
    toggleStep: (step) => (account ? void saveTick(step, !ticks[step]) : requestSignIn({ type: 'planStep', step })),
    errorText,
  };
}
