import type { ExtraLine } from '../../pricing/extraLine';
import type { ProjectEdit } from '../applyEdit';

/** Replaces the line that has the same id, or else appends `line`. */
export function saveExtraLine(line: ExtraLine): ProjectEdit {
  return ({ extraLines }) => {
    const index = extraLines.findIndex(({ id }) => id === line.id);
    if (index < 0) extraLines.push(line);
    else extraLines[index] = line;
  };
}

export function removeExtraLine(lineId: string): ProjectEdit {
  return (draft) => {
    draft.extraLines = draft.extraLines.filter(({ id }) => id !== lineId);
  };
}
