import * as Burnt from 'burnt';

import type { Toast } from '../services';

/** duration is in seconds. Android ignores these options and shows a short system toast. */
const OPTIONS_BY_KIND = {
  success: { preset: 'done', haptic: 'success', duration: 2 },
  error: { preset: 'error', haptic: 'error', duration: 5 },
} as const;

export function showToast({ kind, title }: Toast): void {
  Burnt.toast({ title, ...OPTIONS_BY_KIND[kind] });
}
