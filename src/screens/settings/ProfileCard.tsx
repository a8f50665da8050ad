import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Avatar } from '../../components/lists/Avatar';
import { Text } from '../../components/text/Text';
import { useSession, useUser } from '../../hooks/useSession';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { company } = useSession();
  const { name, email, role } = useUser();
  return (
    <Card style={styles.card}>
      <Avatar name={name} size={56} />
      <View style={styles.texts}>
        <Text variant="subtitle">{name}</Text>
        {email !== name && (
          <Text variant="caption" tone="neutral">
            {email}
          </Text>
        )}
        <Text
          variant="caption"
          tone="neutral"
        >{`${t(`common.roles.${role}`)} · ${company.name}`}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
