import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '@/constants/spacing';
import type { AlarmConfig } from '@/domain/alarm';
import type { TimeOfDay } from '@/domain/local-time';
import { useServices } from '@/hooks/use-services';
import { useStableCallback } from '@/hooks/use-stable-callback';

import { DismissSection } from './DismissSection';
import { FlashLightSection } from './FlashLightSection';
import { MainSoundSection } from './MainSoundSection';
import { PreAlarmSection } from './PreAlarmSection';
import { ScreenLightSection } from './ScreenLightSection';
import type { SectionProps } from './section-props';

interface AlarmConfigSectionsProps {
  config: AlarmConfig;
  onChange(update: (config: AlarmConfig) => AlarmConfig): void;
  /** Labels the ramp chart with clock times. Without it, the labels are relative. */
  mainTime?: TimeOfDay;
}

/**
 * The five sections of an alarm's configuration. The screen calls `useRetainedFiles`, and renders
 * them in a `ConfigScrollView` so that a dragged track scrolls the page.
 */
export function AlarmConfigSections(props: AlarmConfigSectionsProps): ReactElement {
  const { isTorchAvailable } = useServices();
  const mainSoundProps = useSectionProps('mainSound', props);
  const preAlarmProps = useSectionProps('preAlarm', props);
  const screenLightProps = useSectionProps('screenLight', props);
  const flashLightProps = useSectionProps('flashLight', props);
  const dismissProps = useSectionProps('dismissConfig', props);
  return (
    <View style={styles.sections}>
      <MainSoundSection {...mainSoundProps} />
      <PreAlarmSection {...preAlarmProps} mainTime={props.mainTime} />
      <ScreenLightSection {...screenLightProps} />
      {isTorchAvailable() && <FlashLightSection {...flashLightProps} />}
      <DismissSection {...dismissProps} />
    </View>
  );
}

/** Returns props whose identity changes only with `config[name]`, for a memoized section. */
function useSectionProps<Name extends keyof AlarmConfig>(
  name: Name,
  { config, onChange }: AlarmConfigSectionsProps,
): SectionProps<Name> {
  const changeSection: SectionProps<Name>['onChange'] = (changes) =>
    onChange((current) => ({
      ...current,
      [name]: {
        ...current[name],
        ...(typeof changes === 'function' ? changes(current[name]) : changes),
      },
    }));
  return { value: config[name], onChange: useStableCallback(changeSection) };
}

const styles = StyleSheet.create({ sections: { gap: CARD_GAP } });
