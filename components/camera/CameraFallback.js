import { t } from '../../i18n';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { NavigationBar } from '../NavigationBar';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

/** Explains why there is no preview. `reason` is undetermined, denied or unavailable. */
export function CameraFallback({ reason, onResolve, onImport }) {
  const { title, message, action } = t(`scan.camera.${reason}`);
  return (
    <Screen
      header={<NavigationBar title={t('scan.camera.title')} dismissKind="close" />}
      footer={
        <>
          <Button label={action} onPress={onResolve} />
          <Button
            variant="secondary"
            icon="images-outline"
            label={t('scan.importFromAlbum')}
            onPress={onImport}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyState icon="camera-outline" title={title} message={message} />
      </ScrollContent>
    </Screen>
  );
}
