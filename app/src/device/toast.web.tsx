import { toast } from 'burnt';
import { Toaster } from 'burnt/web';

export function showToast(title: string, kind: 'done' | 'error') {
  toast({ title, preset: kind });
}

export const Toasts = () => <Toaster position="top-center" />;
