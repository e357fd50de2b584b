import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '../../src/ui/button';
import { Column } from '../../src/ui/layout';
import { SwitchRow } from '../../src/ui/switch-row';
import type { FakePermission } from '../fakes/permission';
import { SystemDialog } from './system-dialog';

interface PermissionSwitchProps {
  label: string;
  permission: FakePermission;
}

function PermissionSwitch({ label, permission }: PermissionSwitchProps): ReactElement {
  const [isGranted, setIsGranted] = useState(false);
  useEffect(() => {
    void permission.getPermission().then((status) => setIsGranted(status === 'granted'));
  }, [permission]);

  function handleChange(value: boolean): void {
    permission.setPermission(value ? 'granted' : 'denied');
    setIsGranted(value);
  }

  return <SwitchRow label={label} value={isGranted} onChange={handleChange} />;
}

interface SettingsDialogProps {
  permissionsByLabel: Record<string, FakePermission>;
  onClose(): void;
}

export function SettingsDialog({ permissionsByLabel, onClose }: SettingsDialogProps): ReactElement {
  return (
    <SystemDialog
      title="System settings"
      message="Choose what Vedic Timing may use."
      onClose={onClose}
      buttons={<Button label="Back to the app" onPress={onClose} />}
    >
      <Column>
        {Object.entries(permissionsByLabel).map(([label, permission]) => (
          <PermissionSwitch key={label} label={label} permission={permission} />
        ))}
      </Column>
    </SystemDialog>
  );
}
