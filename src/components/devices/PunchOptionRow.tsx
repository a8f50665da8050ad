import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../inputs/SwitchRow';

const ICON_BY_OPTION = { photoOn: Camera, gpsOn: MapPin, jobRequired: ClipboardList };

interface PunchOptionRowProps {
  option: keyof typeof ICON_BY_OPTION;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The switch for one thing that a device can capture with a punch. */
export function PunchOptionRow({ option, value, onChange }: PunchOptionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon={ICON_BY_OPTION[option]}
      label={t(`admin.deviceFields.${option}`)}
      hint={t(`admin.deviceFields.${option}Hint`)}
      value={value}
      onChange={onChange}
    />
  );
}
