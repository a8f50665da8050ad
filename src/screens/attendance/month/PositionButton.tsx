import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { IconBadge } from '../../../components/lists/IconBadge';
import { ListRow } from '../../../components/lists/ListRow';
import { useServices } from '../../../hooks/useRuntime';
import type { PositionMapProps } from '../../../services/map/position-map';
import { useColors } from '../../../themes/theme-context';
import { SheetButton } from './SheetButton';

/** About one metre. */
const COORDINATE_DECIMALS = 5;

interface PositionButtonProps {
  title: string;
  position: Pick<PositionMapProps, 'lat' | 'lon' | 'accuracyM'>;
}

export function PositionButton({ title, position }: PositionButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { PositionMap } = useServices();
  const { lat, lon, accuracyM } = position;
  return (
    <SheetButton
      label={t('attendance.record.showPosition')}
      thumbnail={<IconBadge icon={MapPin} tone="info" />}
      title={title}
    >
      <Card isFlush>
        {PositionMap && (
          <PositionMap {...position} color={colors.toneFill.info} style={styles.map} />
        )}
        <ListRow
          icon={MapPin}
          title={[lat, lon].map(degrees => degrees.toFixed(COORDINATE_DECIMALS)).join(', ')}
          subtitle={
            accuracyM === null
              ? undefined
              : t('attendance.record.accuracy', { metres: Math.round(accuracyM) })
          }
        />
      </Card>
    </SheetButton>
  );
}

const styles = StyleSheet.create({
  map: { height: 300 },
});
