import type { PermissionStatus } from '../../src/services';

export interface FakePermission {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  setPermission(status: PermissionStatus): void;
}

interface FakePermissionOptions {
  initialStatus: PermissionStatus;
  /** Called only while the status is 'undetermined', as on iOS. */
  showPrompt(): Promise<PermissionStatus>;
  onChange?(status: PermissionStatus): void;
}

export function createFakePermission(options: FakePermissionOptions): FakePermission {
  let currentStatus = options.initialStatus;

  function setPermission(status: PermissionStatus): void {
    currentStatus = status;
    options.onChange?.(status);
  }

  return {
    setPermission,
    getPermission: async () => currentStatus,
    async requestPermission() {
      if (currentStatus === 'undetermined') {
        setPermission(await options.showPrompt());
      }
      return currentStatus;
    },
  };
}
