import type { ReactElement } from 'react';

import type { Estimate } from '../../api/estimate/estimate';
import type { UnitSystem } from '../../api/units/conversion';

export interface MaterialsViewProps {
  estimate: Estimate;
  units: UnitSystem;
  /** Scrolls with the list. */
  header: ReactElement;
}
