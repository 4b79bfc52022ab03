import { frameChecks } from '../../api/i18n/en/frameChecks';
import type { CheckCode } from '../../api/model/checks/check';
import type { EditorTabName } from './routes';

const DECKING_CODE_PREFIX = 'decking_';

/** The tab that lists a check and holds the inputs that can fix it. */
export function getCheckTab(code: CheckCode): EditorTabName {
  return code in frameChecks || code.startsWith(DECKING_CODE_PREFIX) ? 'Structure' : 'Stairs';
}
