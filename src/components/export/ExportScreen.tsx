import { useState, type ReactElement } from 'react';
import { getDefaultPaper, isPdfKind, type ExportOptions } from '../../api/export/exportOptions';
import { useProject } from '../../hooks/useProject';
import { useSettings } from '../../hooks/useSettings';
import { FormScreen } from '../common/FormScreen';
import { ClientCard } from './ClientCard';
import { ExportFooter } from './ExportFooter';
import { KindPicker } from './KindPicker';
import { OptionsCard } from './OptionsCard';

export function ExportScreen(): ReactElement {
  const { project } = useProject();
  const { settings } = useSettings();
  // An option follows its default until the user chooses it.
  const [choices, setChoices] = useState<Partial<ExportOptions>>({});
  const kind = choices.kind ?? 'quote';
  const options: ExportOptions = {
    kind,
    language: settings.language,
    paper: getDefaultPaper(kind, project.units),
    isInkSaving: settings.inkSaving,
    ...choices,
  };
  const updateOptions = (changes: Partial<ExportOptions>): void =>
    setChoices((current) => ({ ...current, ...changes }));
  return (
    <>
      <FormScreen>
        <KindPicker kind={kind} onChange={(nextKind) => updateOptions({ kind: nextKind })} />
        <OptionsCard options={options} onChange={updateOptions} />
        {isPdfKind(kind) && <ClientCard />}
      </FormScreen>
      <ExportFooter options={options} />
    </>
  );
}
