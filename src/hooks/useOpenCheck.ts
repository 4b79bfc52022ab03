import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Check } from '../api/model/checks/check';
import { useDeckModel } from './useDeckModel';

type CheckReference = Pick<Check, 'code' | 'sectionId' | 'stairId'>;

export type CheckParams = { check?: CheckReference } | undefined;

interface OpenCheck {
  /** The failing or warning check whose fixes are shown. */
  check: Check | undefined;
  openCheck: (check: Check) => void;
  closeCheck: () => void;
}

const CLOSE_ACTION = CommonActions.setParams({ check: undefined });

/** The tab's `check` route parameter, which the red banner also sets. */
export function useOpenCheck(): OpenCheck {
  const navigation = useNavigation();
  const reference = (useRoute().params as CheckParams)?.check;
  const check = useDeckModel().checks.find(
    ({ status, code, sectionId, stairId }) =>
      status !== 'pass' &&
      code === reference?.code &&
      sectionId === reference.sectionId &&
      stairId === reference.stairId,
  );

  // A reference to a check that an edit cleared would reopen it when it next fails.
  useEffect(() => {
    if (reference && !check) navigation.dispatch(CLOSE_ACTION);
  }, [reference, check, navigation]);

  return {
    check,
    openCheck: ({ code, sectionId, stairId }) =>
      navigation.dispatch(CommonActions.setParams({ check: { code, sectionId, stairId } })),
    closeCheck: () => navigation.dispatch(CLOSE_ACTION),
  };
}
