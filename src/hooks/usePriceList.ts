import { produce } from 'immer';
import { useMemo } from 'react';

import type { PriceListEdit } from '../api/pricing/itemPrices';
import type { PriceList } from '../api/pricing/priceList';
import type { UnitSystem } from '../api/units/conversion';
import { useProject } from './useProject';
import { useSettings } from './useSettings';

/** Lets the same fields edit a project's prices or the defaults. */
export interface PriceEditor {
  priceList: PriceList;
  units: UnitSystem;
  /** Returns a translated refusal, if any. */
  editPrices: (edit: PriceListEdit) => string | null | void;
}

export function useProjectPrices(): PriceEditor {
  const { project, editProject } = useProject();
  const { priceList, units } = project;
  return useMemo(
    () => ({
      priceList,
      units,
      editPrices: (edit) => editProject((draft) => edit(draft.priceList)),
    }),
    [priceList, units, editProject],
  );
}

export function useDefaultPrices(): PriceEditor {
  const { settings, updateSettings } = useSettings();
  return {
    priceList: settings.defaultPriceList,
    units: settings.defaultUnits,
    editPrices: (edit) => {
      updateSettings(({ defaultPriceList }) => ({
        defaultPriceList: produce(defaultPriceList, (draft) => {
          edit(draft);
        }),
      }));
    },
  };
}
