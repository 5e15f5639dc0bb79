import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClockFace } from '@/components/wake-up/ClockFace';
import { ColorFill, ImageFill, NightGlow, SunGlow } from '@/components/wake-up/LightFill';
import { SnoozeCountdown } from '@/components/wake-up/SnoozeCountdown';
import { DARK_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { selectContrastingExtreme, WHITE } from '@/domain/color-contrast';
import { SECOND_MS } from '@/domain/durations';
import { computeLightLevel, computeTextColor, IMAGE_SCRIM_OPACITY } from '@/domain/wake-up-colors';
import type { WakeUpView } from '@/domain/wake-up-view';
import { useLightImage } from '@/hooks/use-light-image';
import { useTime } from '@/hooks/use-time';

/** A test's light rises within seconds, and the text color has to follow it. */
const TEST_PERIOD_MS = 250;
const MAX_CONTROLS_WIDTH = 440;

interface WakeUpSceneProps {
  view: WakeUpView;
  topBar: ReactNode;
  /** The controls. They get their full height, and the clock scrolls in what is left. */
  children: ReactNode;
}

/** Everything that follows the clock. `topBar` and `children` do not render again on a tick. */
export function WakeUpScene({ view, topBar, children }: WakeUpSceneProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const periodMs = view.isTest ? TEST_PERIOD_MS : SECOND_MS;
  const time = useTime(periodMs);
  const image = useLightImage(view.alarm.screenLight);

  const { colorHex } = view.alarm.screenLight;
  const level = computeLightLevel(view, time.nowMs);
  const fill = level === null ? null : { colorHex, level, durationMs: periodMs };
  const isOverImage = fill !== null && image !== null;
  const plainTextColor = fill ? computeTextColor(colorHex, fill.level) : DARK_COLORS.onSurface;
  const textColor = isOverImage ? WHITE : plainTextColor;
  const isTextDark = selectContrastingExtreme(textColor) === WHITE;

  return (
    <View role="main" style={[styles.scene, { paddingTop: insets.top }]}>
      <StatusBar style={isTextDark ? 'dark' : 'light'} />
      <NavigationBar style="light" />
      {fill && (image ? <ImageFill {...fill} image={image} /> : <ColorFill {...fill} />)}
      {isOverImage && <View style={[styles.statusBarScrim, { height: insets.top }]} />}
      {topBar}
      <View style={styles.body}>
        <View
          style={[
            styles.spacer,
            { maxHeight: height * (view.session.state === 'snoozed' ? 0.06 : 0.16) },
          ]}
        />
        <ScrollView tabIndex={0} style={styles.header} contentContainerStyle={styles.headerContent}>
          {view.session.state === 'snoozed' ? (
            <SnoozeCountdown view={view} time={time} />
          ) : (
            <View style={isOverImage && styles.textScrim}>
              <ClockFace view={view} time={time} color={textColor} />
            </View>
          )}
        </ScrollView>
        {/* The glow stays below the text, whose color assumes a uniform background. */}
        <View style={styles.footer}>
          {fill ? !image && <SunGlow {...fill} /> : <NightGlow />}
          <ScrollView
            style={styles.controls}
            contentContainerStyle={[
              styles.controlsContent,
              { paddingBottom: insets.bottom + height * 0.03 },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </View>
  );
}

const SCRIM_COLOR = `rgba(0, 0, 0, ${IMAGE_SCRIM_OPACITY})`;

const styles = StyleSheet.create({
  scene: { flex: 1, backgroundColor: DARK_COLORS.surface },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: SCRIM_COLOR },
  body: { flex: 1 },
  spacer: { flexGrow: 1 },
  header: { flexGrow: 0, flexShrink: 1 },
  headerContent: { alignItems: 'center', padding: SPACING.md },
  textScrim: { padding: SPACING.lg, borderRadius: RADII.dialog, backgroundColor: SCRIM_COLOR },
  footer: { flexGrow: 1.5, maxHeight: '100%', justifyContent: 'flex-end' },
  controls: { flexGrow: 0, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTROLS_WIDTH },
  controlsContent: { paddingHorizontal: SPACING.xl },
});
