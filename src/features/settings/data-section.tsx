import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Card, Divider } from '@/components/ui/card';
import { Dialog, type DialogProps } from '@/components/ui/dialog';
import { MenuRow } from '@/components/ui/menu-row';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { useServices } from '@/hooks/use-services';
import { useAppStore } from '@/hooks/use-store';
import { createBackup, readBackup } from '@/rules/backup';
import { countAttempts } from '@/rules/session';
import { EMPTY_PROGRESS, type Progress } from '@/rules/user-data';
import { toastShown } from '@/store/device-slice';
import type { ProgressReplacement } from '@/store/progress-slice';
import { replaceProgress } from '@/store/progress-thunks';
import { selectUserData } from '@/store/selectors';

const { backup: BACKUP_TEXT, reset: RESET_TEXT } = SETTINGS_TEXT;

function summarizeProgress({ sessions, bookmarkedIds }: Progress): string {
  return BACKUP_TEXT.formatSummary(countAttempts(sessions), bookmarkedIds.length);
}

export function DataSection() {
  const { dispatch, getState } = useAppStore();
  const { backupFiles } = useServices();
  const [dialog, setDialog] = useState<Omit<DialogProps, 'onCancel'> | null>(null);
  const createCurrentBackup = () => createBackup(selectUserData(getState()), Date.now());

  const applyReplacement = async (replacement: ProgressReplacement, successMessage: string) => {
    const message = await dispatch(replaceProgress(replacement)).then(
      () => successMessage,
      () => SETTINGS_TEXT.replaceFailed,
    );
    setDialog(null);
    dispatch(toastShown(message));
  };

  const exportBackup = () => {
    const backup = createCurrentBackup();
    backupFiles
      .shareFile(`shoatsu-${lightFormat(backup.exportedAt, 'yyyy-MM-dd')}.json`, JSON.stringify(backup))
      .catch(() => dispatch(toastShown(BACKUP_TEXT.exportFailed)));
  };

  const importBackup = async () => {
    const result = await backupFiles
      .pickFile()
      .then((file) => file && readBackup(file))
      .catch(() => ({ rejection: 'unreadable' as const }));
    if (!result) return;
    if ('rejection' in result) {
      const message = BACKUP_TEXT.rejections[result.rejection] + BACKUP_TEXT.unchanged;
      setDialog({
        icon: 'alert',
        tone: 'caution',
        title: BACKUP_TEXT.rejectedTitle,
        message,
        cancelLabel: COMMON_TEXT.close,
      });
      return;
    }
    const { progress, settings, exportedAt } = result.backup;
    setDialog({
      icon: 'download',
      tone: 'wrong',
      title: BACKUP_TEXT.confirmTitle,
      message: BACKUP_TEXT.formatComparison(
        summarizeProgress(createCurrentBackup().progress),
        summarizeProgress(progress),
        COMMON_TEXT.formatDate(new Date(exportedAt)),
      ),
      confirmLabel: BACKUP_TEXT.confirm,
      onConfirm: () => applyReplacement({ progress, settings }, BACKUP_TEXT.imported),
    });
  };

  const confirmReset = () =>
    setDialog({
      icon: 'trash',
      tone: 'wrong',
      title: RESET_TEXT.title,
      message: RESET_TEXT.message,
      confirmLabel: RESET_TEXT.confirm,
      onConfirm: () => applyReplacement({ progress: EMPTY_PROGRESS }, RESET_TEXT.done),
    });

  return (
    <Card title={SETTINGS_TEXT.sections.data}>
      <MenuRow
        icon="share"
        tone="theory"
        title={BACKUP_TEXT.export}
        hint={BACKUP_TEXT.exportHint}
        onPress={exportBackup}
      />
      <Divider />
      <MenuRow
        icon="download"
        tone="theory"
        title={BACKUP_TEXT.import}
        hint={BACKUP_TEXT.importHint}
        onPress={importBackup}
      />
      <Divider />
      <MenuRow icon="trash" tone="wrong" title={RESET_TEXT.label} onPress={confirmReset} />
      {dialog && <Dialog {...dialog} onCancel={() => setDialog(null)} />}
    </Card>
  );
}
