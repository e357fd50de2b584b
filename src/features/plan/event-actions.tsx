import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useConfirmedDelete } from '../../components/use-confirmed-delete';
import type { PlannedEvent } from '../../database/events';
import { t } from '../../i18n/i18n';
import { deleteEventAtom } from '../../state/events';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';

export function EventActions({ event: { id, title } }: { event: PlannedEvent }): ReactElement {
  const navigation = useNavigation();
  const deleteEvent = useSetAtom(deleteEventAtom);
  const confirmDelete = useConfirmedDelete(
    { title: t('plan.event.deleteTitle'), message: t('plan.event.deleteMessage', { title }) },
    () => {
      deleteEvent(id);
      navigation.goBack();
    },
  );

  return (
    <Row gap="sm" isWrapping>
      <Button
        variant="destructive"
        icon={Trash}
        label={t('common.delete')}
        onPress={confirmDelete}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditEvent', { eventId: id })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
