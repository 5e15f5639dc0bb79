import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { useStyles, useTheme, type Theme } from '@/hooks/use-theme';

interface ScreenProps {
  /** The edges that are inset by the system bars. Defaults to all four. */
  edges?: readonly Edge[];
  children: ReactNode;
}

/** The root of a route. It pads for the keyboard, which does not resize an edge-to-edge window. */
export function Screen({ edges, children }: ScreenProps): ReactElement {
  const barStyle = useTheme().isDark ? 'light' : 'dark';
  const styles = useStyles(createStyles);
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      <SafeAreaView edges={edges} style={styles.content}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    content: { flex: 1 },
  });
