import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { Button } from '../../src/ui/button';
import { RADIUS } from '../../src/ui/theme';
import { downloadFile } from '../browser-files';
import { SystemDialog } from './system-dialog';

interface ShareDialogProps {
  uri: string;
  onClose(): void;
}

export function ShareDialog({ uri, onClose }: ShareDialogProps): ReactElement {
  return (
    <SystemDialog
      title="Share sheet"
      message="A phone offers this to your apps."
      onClose={onClose}
      buttons={
        <>
          <Button
            label="Save image"
            icon={Download}
            onPress={() => downloadFile('vedic-timing.png', uri)}
          />
          <Button label="Done" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <img
        alt="Shared card"
        src={uri}
        style={{ width: '100%', minHeight: 0, objectFit: 'contain', borderRadius: RADIUS.input }}
      />
    </SystemDialog>
  );
}
