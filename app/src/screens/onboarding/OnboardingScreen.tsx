import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Button, Row, Screen, Stack, Text } from '../../components';
import { finishOnboarding } from '../../store/preferences';
import { makeStyles, radius, size, space } from '../../theme';
import { DayIllustration, RoomsIllustration, SavingsIllustration } from './illustrations';

const SLIDES = [
  {
    Illustration: RoomsIllustration,
    title: 'Every room just right',
    text: 'A warm bathroom, a cool bedroom. Set each room on its own, from wherever you are.',
  },
  {
    Illustration: DayIllustration,
    title: 'It follows your day',
    text: 'Schedules run by themselves, start early in cold weather and pause for an open window.',
  },
  {
    Illustration: SavingsIllustration,
    title: 'See what you save',
    text: 'Your own readings show where the energy goes, and which change is worth trying next.',
  },
];

export function OnboardingScreen(): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const animated = !useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);

  const width = Math.min(window.width, size.content);
  const picture = Math.min(width - 2 * space.xl, window.height * 0.42, 400);
  const isLast = current === SLIDES.length - 1;
  const next = (): void => pager.current?.scrollTo({ x: (current + 1) * width, animated });

  const footer = (
    <Stack gap="xl">
      <Row
        accessible
        role="img"
        aria-label={`Page ${current + 1} of ${SLIDES.length}`}
        justify="center"
      >
        {SLIDES.map(({ title }, place) => (
          <Animated.View
            key={title}
            style={[
              styles.dot,
              place === current && styles.currentDot,
              { transitionProperty: 'width', transitionDuration: animated ? 200 : 0 },
            ]}
          />
        ))}
      </Row>
      <Button label={isLast ? 'Get started' : 'Next'} onPress={isLast ? finishOnboarding : next} />
    </Stack>
  );

  return (
    <Screen padded={false} footer={footer}>
      <Row justify="space-between" style={styles.top}>
        <Text variant="wordmark" tone="primary">
          Roomtide
        </Text>
        <Button label="Skip" variant="ghost" size="small" tone="muted" onPress={finishOnboarding} />
      </Row>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {SLIDES.map(({ Illustration, title, text }, place) => (
          <View key={title} aria-hidden={place !== current} style={[styles.slide, { width }]}>
            <View aria-hidden style={{ width: picture, height: picture }}>
              <Illustration />
            </View>
            <Stack gap="sm" style={styles.words}>
              <Text variant="hero" role="heading" align="center">
                {title}
              </Text>
              <Text tone="muted" align="center">
                {text}
              </Text>
            </Stack>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, tint }) => ({
  top: { paddingLeft: space.xl, paddingRight: space.md, paddingTop: space.sm },
  slide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
  },
  words: { maxWidth: 340 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: tint('primary', 0.3) },
  currentDot: { width: 26, backgroundColor: colors.primary },
}));
