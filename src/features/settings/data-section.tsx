import { lightFormat } from 'date-fns/lightFormat';
import { omit } from 'es-toolkit/object';
import { useState } from 'react';
import { Card, Divider } from '@/components/ui/card';
import { Dialog, type DialogProps } from '@/components/ui/dialog';
import { MenuRow } from '@/components/ui/menu-row';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { useEnableReminder } from '@/hooks/use-enable-reminder';
import { useServices } from '@/hooks/use-services';
import { useAppStore } from '@/hooks/use-store';
import { EMPTY_PROGRESS } from '@/rules/user-data';
import { toastShown } from '@/store/device-slice';
import { createBackupText, readBackup } from '@/store/persistence/backup';
import type { ProgressReplacement } from '@/store/progress-slice';
import { replaceProgress } from '@/store/progress-thunks';
import { selectUserData } from '@/store/selectors';
import { describeImport } from './describe-import';

const { backup: BACKUP_TEXT, reset: RESET_TEXT } = SETTINGS_TEXT;

export function DataSection() {
  const { dispatch, getState } = useAppStore();
  const { backupFiles } = useServices();
  const [dialog, setDialog] = useState<Omit<DialogProps, 'onCancel'> | null>(null);
  const [isReplacing, setIsReplacing] = useState(false);
  const enableReminder = useEnableReminder();

  const applyReplacement = async (replacement: ProgressReplacement, successMessage: string) => {
    setIsReplacing(true);
    // Encoding a large history blocks the thread, so the busy dialog is painted first.
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    const wasReplaced = await dispatch(replaceProgress(replacement)).then(
      () => true,
      (error: unknown) => void console.warn('Could not replace the progress', error),
    );
    setDialog(null);
    setIsReplacing(false);
    dispatch(toastShown(wasReplaced ? successMessage : SETTINGS_TEXT.replaceFailed));
    return wasReplaced;
  };

  const exportBackup = async () => {
    const now = Date.now();
    try {
      await backupFiles.shareFile(
        `shoatsu-${lightFormat(now, 'yyyy-MM-dd')}.json`,
        createBackupText(selectUserData(getState()), now),
      );
    } catch (error) {
      console.warn('Could not export the backup', error);
      dispatch(toastShown(BACKUP_TEXT.exportFailed));
    }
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
    const { progress, settings } = result.backup;
    const applyBackup = async () => {
      // Turning the reminder on needs the notification permission, so that waits until the import has succeeded.
      const storedSettings = settings.reminderOn ? omit(settings, ['reminderOn']) : settings;
      const wasReplaced = await applyReplacement(
        { progress, settings: storedSettings },
        BACKUP_TEXT.imported,
      );
      if (wasReplaced && settings.reminderOn) await enableReminder();
    };
    setDialog({
      icon: 'download',
      tone: 'wrong',
      title: BACKUP_TEXT.confirmTitle,
      message: describeImport(selectUserData(getState()), result.backup, Date.now()),
      confirmLabel: BACKUP_TEXT.confirm,
      onConfirm: applyBackup,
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
      {dialog && <Dialog {...dialog} busy={isReplacing} onCancel={() => setDialog(null)} />}
    </Card>
  );
}
