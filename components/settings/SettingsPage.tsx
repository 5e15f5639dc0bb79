import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ConfigScrollView } from '@/components/alarm-config/ConfigScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

interface SettingsPageProps {
  title: string;
  /** The target of the back button, which also works if a deep link opened this page. */
  parentHref: Href;
  children: ReactNode;
}

/** The header and the scrolling column of every settings route. */
export function SettingsPage({ title, parentHref, children }: SettingsPageProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        title={title}
        leading={
          <IconButton icon="arrow-left" label="Back" onPress={() => router.dismissTo(parentHref)} />
        }
      />
      <ConfigScrollView>{children}</ConfigScrollView>
    </Screen>
  );
}
