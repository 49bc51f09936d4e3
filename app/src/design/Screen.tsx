import { router, useFocusEffect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, type Ref, useCallback, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  type ScrollViewInstance,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { followNavigation, outOfTabOrder } from '../device/focus';
import { describePage } from '../device/page';
import { useTextScale } from '../device/text-size';
import { DemoBanner } from '../installation/DemoBanner.tsx';
import { useLanguage, useMessages } from '../language/messages.ts';
import { Button } from './Button.tsx';
import { Column, Row } from './layout.tsx';
import { designMessages } from './messages.ts';
import { MaxTextScale, Text } from './Text.tsx';
import { TideLine } from './TideLine.tsx';
import { MAX_BAR_TEXT_SCALE, space, useColors, useIsDesk, useWidthForText } from './theme.ts';

const WIDTHS = { narrow: 560, medium: 820, wide: 1280 };

interface Props {
  title: string;
  /** Marks the first screen, which has a larger heading and no way back. */
  tagline?: string;
  width?: keyof typeof WIDTHS;
  headerAction?: ReactNode;
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  scrollRef?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function Screen({
  title,
  tagline,
  width = 'medium',
  headerAction,
  footer,
  onRefresh,
  scrollRef,
  children,
}: Props) {
  const colors = useColors();
  const t = useMessages(designMessages);
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const textScale = useTextScale();
  const isSmall = useWidthForText() < 380;
  const [refreshing, setRefreshing] = useState(false);
  useFocusEffect(useCallback(() => describePage(title, language), [title, language]));
  useFocusEffect(followNavigation);

  const margin = isDesk ? space.xl : space.m;
  const sides = { paddingLeft: margin + insets.left, paddingRight: margin + insets.right };
  const measure = {
    width: '100%',
    maxWidth: WIDTHS[width] * textScale,
    alignSelf: isDesk ? 'flex-start' : 'center',
    ...sides,
  } as const;
  const refresh = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  const canPull = onRefresh && Platform.OS !== 'web';

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1, backgroundColor: colors.ground }}>
      <MaxTextScale value={MAX_BAR_TEXT_SCALE}>
        <Column
          gap="none"
          style={{
            backgroundColor: colors.deep,
            paddingTop: insets.top + (tagline || isDesk ? space.m : space.s),
            paddingBottom: space.s,
            ...sides,
          }}
        >
          <Row style={{ minHeight: 48, gap: 12 }}>
            {!tagline && <Button kind="onDeep" label={t.back} icon={ArrowLeft} iconOnly onPress={goBack} />}
            <Text
              variant={tagline ? 'hero' : isSmall ? 'heading' : 'title'}
              color="onDeep"
              headingLevel={1}
              numberOfLines={3}
              {...outOfTabOrder}
              style={{ flex: 1 }}
            >
              {title}
            </Text>
            {onRefresh && !canPull && (
              <Button
                kind="onDeep"
                label={t.refresh}
                icon={RefreshCw}
                iconOnly={!isDesk}
                busy={refreshing}
                onPress={refresh}
              />
            )}
            {headerAction}
          </Row>
          {tagline ? <Text color="onDeepMuted">{tagline}</Text> : null}
          <DemoBanner />
        </Column>
      </MaxTextScale>
      <ScrollView
        ref={scrollRef}
        role="region"
        aria-label={title}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={canPull ? <RefreshControl refreshing={refreshing} onRefresh={refresh} /> : undefined}
      >
        <TideLine height={tagline ? 56 : 22} />
        <Column
          gap="l"
          style={[measure, { paddingTop: space.m, paddingBottom: space.xl + (footer ? 0 : insets.bottom) }]}
        >
          {children}
        </Column>
      </ScrollView>
      {footer ? (
        <View
          style={{
            backgroundColor: colors.surface,
            borderTopWidth: 1,
            borderColor: colors.rule,
            paddingTop: space.s,
            paddingBottom: space.s + insets.bottom,
          }}
        >
          <Row wrap style={[measure, isDesk && { maxWidth: WIDTHS.narrow * textScale }]}>
            <MaxTextScale value={MAX_BAR_TEXT_SCALE}>{footer}</MaxTextScale>
          </Row>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
