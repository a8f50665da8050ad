import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Nfc from 'lucide-react-native/icons/nfc';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useRuntime';
import type { PermissionName } from '../../../services/permissions/permissions';

interface SetupStepRowProps {
  name: 'nfc' | 'rights' | PermissionName;
  icon: LucideIcon;
  isComplete: boolean;
  actionLabel: string;
  onPress: () => Promise<unknown>;
}

function SetupStepRow({
  name,
  icon,
  isComplete,
  actionLabel,
  onPress,
}: SetupStepRowProps): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useAsyncAction(onPress);
  return (
    <ListRow
      icon={icon}
      title={t(`terminal.setup.${name}`)}
      subtitle={t(`terminal.setup.${name}Hint`)}
      badge={
        isComplete
          ? { label: t('common.done'), tone: 'success' }
          : { label: actionLabel, tone: 'warning' }
      }
      onPress={isComplete ? undefined : runAction}
    />
  );
}

function PermissionRow({ name, icon }: { name: PermissionName; icon: LucideIcon }): ReactElement {
  const { t } = useTranslation();
  const { status, resolveDenial } = usePermission(name);
  return (
    <SetupStepRow
      name={name}
      icon={icon}
      isComplete={status === 'granted'}
      actionLabel={t(status === 'blocked' ? 'terminal.setup.openSettings' : 'terminal.setup.allow')}
      onPress={resolveDenial}
    />
  );
}

interface PermissionStepsProps {
  isNfcEnabled: boolean;
  hasAdminRights: boolean;
  photoOn: boolean;
  gpsOn: boolean;
  onRequestAdminRights: () => Promise<unknown>;
}

/** What a terminal needs from Android before it is locked. */
export function PermissionSteps({
  isNfcEnabled,
  hasAdminRights,
  photoOn,
  gpsOn,
  onRequestAdminRights,
}: PermissionStepsProps): ReactElement {
  const { t } = useTranslation();
  const { nfc } = useServices();
  return (
    <Section title={t('terminal.setup.steps')}>
      <RowGroup>
        <SetupStepRow
          name="nfc"
          icon={Nfc}
          isComplete={isNfcEnabled}
          actionLabel={t('terminal.setup.turnOn')}
          onPress={nfc.openSettings}
        />
        <SetupStepRow
          name="rights"
          icon={ShieldCheck}
          isComplete={hasAdminRights}
          actionLabel={t('terminal.setup.allow')}
          onPress={onRequestAdminRights}
        />
        {photoOn && <PermissionRow name="camera" icon={Camera} />}
        {gpsOn && <PermissionRow name="location" icon={MapPin} />}
      </RowGroup>
    </Section>
  );
}
