import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_MEGABYTES } from '../../api/storage/backupFiles';
import { useBackup, type BackupOutcome } from '../../hooks/useBackup';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { RestoreSheet } from './RestoreSheet';

function OutcomeBanner({ outcome }: { outcome: BackupOutcome }): ReactElement {
  const { t } = useTranslation();
  if (outcome.kind === 'failed') {
    const message = t(`backup.errors.${outcome.error}`, { maxMegabytes: MAX_BACKUP_MEGABYTES });
    return <Banner tone="fail" message={message} />;
  }
  return (
    <Banner
      tone={outcome.kind === 'restored' ? 'pass' : 'warn'}
      message={t(`backup.${outcome.kind}`, { count: outcome.projectCount })}
    />
  );
}

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const { runningOperation, outcome, pickedBackup, ...actions } = useBackup();
  return (
    <Card title={t('backup.title')}>
      <AppText>{t('backup.intro')}</AppText>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <Button
        variant="secondary"
        icon="tray-arrow-up"
        label={t('backup.create')}
        isBusy={runningOperation === 'backup'}
        isDisabled={runningOperation !== null}
        onPress={actions.createBackup}
      />
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('backup.open')}
        isBusy={runningOperation === 'restore'}
        isDisabled={runningOperation !== null}
        onPress={actions.openBackup}
      />
      {pickedBackup && (
        <RestoreSheet
          backup={pickedBackup}
          onRestore={actions.restoreSelection}
          onCancel={actions.cancelRestore}
        />
      )}
    </Card>
  );
}
