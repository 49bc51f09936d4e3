import { Text } from '../design/Text.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { space } from '../design/theme.ts';

/** Small print that ends in a link. All of it can be pressed. */
export function CreditLine({ text, link }: { text: string; link?: { label: string; href: string } }) {
  const line = (
    <Text variant="small" color="muted">
      {text}
      {link && ' '}
      {link && (
        <Text variant="label" color="link">
          {link.label}
        </Text>
      )}
    </Text>
  );
  if (!link) return line;
  return (
    <Touchable href={link.href} style={{ justifyContent: 'center', paddingVertical: space.xs }}>
      {line}
    </Touchable>
  );
}
