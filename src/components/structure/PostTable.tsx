// The header and the rows are separate list items that together look like one card.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScheduledFooting } from '../../api/drawing/footingSchedule';
import type { Translator } from '../../api/i18n/translator';
import type { UnitSystem } from '../../api/units/conversion';
import { formatLength, formatShortLength } from '../../api/units/formatLength';
import { formatLoad } from '../../api/units/formatLoad';
import { formatNumber } from '../../api/units/formatNumber';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useStructure } from '../../hooks/useStructure';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { FigureGrid } from '../common/FigureGrid';
import { TableRow } from '../common/TableRow';
import { SPACING } from '../common/theme';
import { ValueRow } from '../common/ValueRow';

const COLUMNS = ['mark', 'fromLeft', 'fromBack', 'load'] as const;
const COLUMN_WEIGHTS = [5, 10, 10, 9];

function listColumnTitles(t: Translator): string[] {
  return COLUMNS.map((column) => t(`structure.posts.columns.${column}`));
}

export function PostTableHeader({
  footings,
}: {
  footings: readonly ScheduledFooting[];
}): ReactElement {
  const { t } = useTranslation();
  const { members, frames, ledgerLoadLb } = useDeckModel();
  const { structure, frame, units } = useStructure();
  const posts = members.filter(
    ({ type, sectionId }) => type === 'post' && sectionId === frame.sectionId,
  );
  const marks = [...new Set(posts.map(({ mark }) => mark))].join(', ');
  const ledgerCount = frames.filter(({ ledger }) => ledger).length;
  // Every footing of a section has the same size.
  const footing = footings.at(0);
  const sizeFigures = footing
    ? [
        {
          label: t('structure.posts.diameter'),
          value: formatShortLength(footing.diameterMm, units),
        },
        { label: t('structure.posts.depth'), value: formatShortLength(footing.depthMm, units) },
      ]
    : [];
  return (
    <Card title={t('structure.posts.title')} style={styles.openBottom}>
      <FigureGrid
        figures={[
          {
            label: t('structure.posts.postCount'),
            value: formatNumber(posts.length),
          },
          { label: t('structure.posts.footingCount'), value: formatNumber(footings.length) },
          ...sizeFigures,
        ]}
      />
      {posts.length > 0 ? (
        <ValueRow label={t('structure.posts.postSize', { marks })} value={structure.postSize} />
      ) : (
        <Banner tone="info" message={t('structure.notices.noPosts')} />
      )}
      {frame.ledger && (
        <ValueRow
          label={t('structure.posts.ledgerLoad', { count: ledgerCount })}
          value={formatLoad(ledgerLoadLb, units)}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('structure.posts.note')}
      </AppText>
      <TableRow columnTitles={listColumnTitles(t)} columnWeights={COLUMN_WEIGHTS} />
    </Card>
  );
}

interface PostTableRowProps {
  footing: ScheduledFooting;
  units: UnitSystem;
  isLast: boolean;
}

export function PostTableRow({ footing, units, isLast }: PostTableRowProps): ReactElement {
  const { t } = useTranslation();
  const { mark, offsetMm, loadLb } = footing;
  return (
    <Card style={[styles.openTop, isLast ? styles.lastRow : styles.openBottom]}>
      <TableRow
        columnTitles={listColumnTitles(t)}
        columnWeights={COLUMN_WEIGHTS}
        cells={[
          mark,
          formatLength(offsetMm.x, units),
          formatLength(offsetMm.y, units),
          formatLoad(loadLb, units),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  openTop: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: {
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  lastRow: { paddingBottom: SPACING.sm },
});
