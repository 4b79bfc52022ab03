import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumBy } from '../../api/collections';
import { getRegionArea } from '../../api/geometry/polygon';
import { formatDate } from '../../api/i18n/formatDate';
import type { ProjectEntry } from '../../api/storage/projectList';
import { formatArea } from '../../api/units/formatArea';
import { formatMoney } from '../../api/units/formatMoney';
import { useProjectTotal } from '../../hooks/useProjectTotal';
import { useSettings } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { PlanThumbnail } from '../common/PlanThumbnail';
import { SPACING } from '../common/theme';
import { Touchable } from '../common/Touchable';

const THUMBNAIL_SIZE = 92;

interface ProjectCardProps {
  entry: ProjectEntry;
  onOpen: () => void;
  onManage: () => void;
}

export function ProjectCard({ entry, onOpen, onManage }: ProjectCardProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings().settings;
  const totalCents = useProjectTotal(entry);
  const area = formatArea(sumBy(entry.sections, getRegionArea), entry.units);
  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} style={styles.summary}>
        <PlanThumbnail sections={entry.sections} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        <View style={styles.details}>
          <AppText variant="heading" numberOfLines={2} style={styles.name}>
            {entry.name}
          </AppText>
          {entry.clientName !== '' && (
            <AppText variant="label" numberOfLines={1}>
              {entry.clientName}
            </AppText>
          )}
          <AppText variant="label" color="textSecondary">
            {`${t(`shapes.types.${entry.shape.type}`)} · ${area}`}
          </AppText>
          <AppText variant="title" color={totalCents === null ? 'textSecondary' : 'primary'}>
            {totalCents === null
              ? t('common.calculating')
              : formatMoney(totalCents, entry.priceList.currency)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('projects.edited', { date: formatDate(entry.updatedAt, language) })}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          icon="dots-vertical"
          color="textSecondary"
          label={t('projects.manage', { name: entry.name })}
          onPress={onManage}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, gap: SPACING.md },
  details: { flex: 1, gap: 2 },
  name: { marginRight: SPACING.xl },
  menu: { position: 'absolute', top: 0, right: 0 },
});
