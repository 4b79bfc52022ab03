import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExportOptions } from '../../api/export/exportOptions';
import type { Translator } from '../../api/i18n/translator';
import type { ExportError } from '../../api/storage/shareExport';
import { useExport } from '../../hooks/useExport';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ROW_STYLE, RowLabel } from '../common/RowLabel';
import { ScreenFooter } from '../common/ScreenFooter';

function describeExportError(error: ExportError, t: Translator): string {
  return error === 'build_failed' || error === 'print_timeout'
    ? t(`exports.errors.${error}`)
    : t(`backup.errors.${error}`);
}

export function ExportFooter({ options }: { options: ExportOptions }): ReactElement {
  const { t } = useTranslation();
  const { isLocked, requirePremium } = usePremiumGate();
  const { stage, error, startExport, cancelExport } = useExport();
  // Cancel appears above the main button, so that a double tap cannot land on it.
  return (
    <ScreenFooter>
      {error && <Banner tone="fail" message={describeExportError(error, t)} />}
      {stage && (
        <View aria-live="polite" style={ROW_STYLE}>
          <RowLabel label={t(`exports.stages.${stage}`)} />
          <Button variant="text" label={t('common.cancel')} onPress={cancelExport} />
        </View>
      )}
      <Button
        icon="share-variant-outline"
        label={t('exports.share')}
        isBusy={stage !== null}
        isLocked={isLocked}
        onPress={() => requirePremium(() => startExport(options))}
      />
    </ScreenFooter>
  );
}
