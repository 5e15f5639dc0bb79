import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorScreen } from '@/components/editor/EditorScreen';

export default function AlarmRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditorScreen key={id} alarmId={id === 'new' ? null : id} />;
}
