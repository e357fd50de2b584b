import type { PermissionStatus } from '../src/services';
import { createFakePermission, type FakePermission } from './fakes/permission';
import { PERMISSION_STATUSES } from './parameters';
import { showConfirmation } from './system-ui/system-ui';

const PROMPTS = {
  location: {
    title: 'Allow Vedic Timing to use your location?',
    message: 'This preview reports a sample position and never reads your real one.',
  },
  notifications: {
    title: 'Allow Vedic Timing to send notifications?',
    message: 'This preview shows them as banners while its tab is open.',
  },
};

/** Returns a permission that is kept in localStorage. statusOverride takes precedence at launch. */
export function createPreviewPermission(
  name: keyof typeof PROMPTS,
  statusOverride: PermissionStatus | undefined,
): FakePermission {
  const storageKey = `permission.${name}`;
  const storedStatus = PERMISSION_STATUSES.find(
    (status) => status === localStorage.getItem(storageKey),
  );
  return createFakePermission({
    initialStatus: statusOverride ?? storedStatus ?? 'undetermined',
    async showPrompt() {
      const isAllowed = await showConfirmation({
        ...PROMPTS[name],
        confirmLabel: 'Allow',
        cancelLabel: 'Don’t allow',
        isDestructive: false,
      });
      return isAllowed ? 'granted' : 'denied';
    },
    onChange: (status) => localStorage.setItem(storageKey, status),
  });
}
