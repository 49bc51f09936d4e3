import { toast } from 'burnt';
import { Toaster } from 'burnt/web';
import { typeScale } from '../design/Text.tsx';
import { MAX_BAR_TEXT_SCALE, radius, useColors } from '../design/theme.ts';
import { textSize } from './text-size';

const BELOW_HEADER = { top: 72 };

export function showToast(title: string, kind: 'done' | 'error') {
  toast({ title, preset: kind });
}

export function Toasts() {
  const { surface, ink, rule } = useColors();
  const { fontFamily, fontSize } = typeScale.small;
  const style = {
    fontFamily,
    fontSize: textSize(fontSize, MAX_BAR_TEXT_SCALE),
    color: ink,
    background: surface,
    borderColor: rule,
    borderRadius: radius.panel,
  };
  return (
    <Toaster
      position="top-center"
      visibleToasts={1}
      offset={BELOW_HEADER}
      mobileOffset={BELOW_HEADER}
      toastOptions={{ style }}
    />
  );
}
