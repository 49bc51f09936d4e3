import { Text } from '../design/Text.tsx';
import { useColors } from '../design/theme.ts';

export function KeyCap({ name }: { name: string }) {
  const frame = { borderWidth: 1, borderColor: useColors().outline, borderRadius: 6 };
  return (
    <Text variant="label" centred style={[frame, { minWidth: 28, paddingHorizontal: 6, paddingVertical: 2 }]}>
      {name}
    </Text>
  );
}
