import type { AlarmConfig } from '@/domain/alarm';

/** Merges `changes`, or the changes computed from the latest value, into one part of a config. */
type SectionChangeHandler<Value> = (
  changes: Partial<Value> | ((value: Value) => Partial<Value>),
) => void;

export type TrackIdsChangeHandler = (update: (trackIds: string[]) => string[]) => void;

export interface SectionProps<Name extends keyof AlarmConfig> {
  value: AlarmConfig[Name];
  onChange: SectionChangeHandler<AlarmConfig[Name]>;
}
