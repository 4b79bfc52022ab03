import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PDF_KINDS, type ExportKind } from '../../api/export/exportOptions';
import { Icon, type IconName } from '../common/Icon';
import { RadioRow } from '../common/RadioRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { SPACING } from '../common/theme';

const GROUPS = ['pdf', 'cad', 'csv'] as const;
const KINDS_BY_GROUP: Record<(typeof GROUPS)[number], readonly ExportKind[]> = {
  pdf: PDF_KINDS,
  cad: ['dxf', 'obj', 'dae'],
  csv: ['cutList', 'purchaseList'],
};
const KIND_ICONS: Record<ExportKind, IconName> = {
  quote: 'file-sign',
  permit: 'stamper',
  jobSite: 'hard-hat',
  cost: 'calculator-variant-outline',
  dxf: 'floor-plan',
  obj: 'cube-outline',
  dae: 'cube-scan',
  cutList: 'hand-saw',
  purchaseList: 'cart-outline',
};

interface KindPickerProps {
  kind: ExportKind;
  onChange: (kind: ExportKind) => void;
}

export function KindPicker({ kind, onChange }: KindPickerProps): ReactElement {
  const { t } = useTranslation();
  const group = GROUPS.find((name) => KINDS_BY_GROUP[name].includes(kind)) ?? 'pdf';
  return (
    <>
      <SegmentedControl
        label={t('exports.fileType')}
        value={group}
        options={GROUPS.map((value) => ({ value, label: t(`exports.groups.${value}`) }))}
        onChange={(name) => onChange(KINDS_BY_GROUP[name][0])}
      />
      <View role="radiogroup" aria-label={t('exports.document')} style={styles.kinds}>
        {KINDS_BY_GROUP[group].map((option) => (
          <RadioRow
            key={option}
            label={t(`exports.kinds.${option}.title`)}
            hint={t(`exports.kinds.${option}.hint`)}
            isSelected={option === kind}
            onPress={() => onChange(option)}
          >
            <Icon name={KIND_ICONS[option]} color={option === kind ? 'primary' : 'textSecondary'} />
          </RadioRow>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ kinds: { gap: SPACING.sm } });
