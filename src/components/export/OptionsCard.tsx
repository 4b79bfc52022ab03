import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isPdfKind, PAPERS, type ExportOptions } from '../../api/export/exportOptions';
import { LANGUAGES } from '../../api/i18n/catalog';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';

const INKS = ['normal', 'saving'] as const;

interface OptionsCardProps {
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function OptionsCard({ options, onChange }: OptionsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('exports.options')}>
      {isPdfKind(options.kind) && (
        <>
          <SegmentedControl
            label={t('exports.ink')}
            value={options.isInkSaving ? 'saving' : 'normal'}
            options={INKS.map((value) => ({ value, label: t(`exports.inks.${value}`) }))}
            onChange={(ink) => onChange({ isInkSaving: ink === 'saving' })}
          />
          <SegmentedControl
            label={t('exports.paper')}
            value={options.paper}
            options={PAPERS.map((value) => ({ value, label: t(`exports.papers.${value}`) }))}
            onChange={(paper) => onChange({ paper })}
          />
        </>
      )}
      <SegmentedControl
        label={t('exports.language')}
        value={options.language}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        onChange={(language) => onChange({ language })}
      />
    </Card>
  );
}
