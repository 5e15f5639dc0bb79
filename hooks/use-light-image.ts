import { useEffect, useState } from 'react';

import type { AlarmConfig } from '@/domain/alarm';

import { useServices } from './use-services';

export interface LightImage {
  uri: string;
  /** Reports that the image failed to load. */
  onError: () => void;
}

/** Returns the light's image, or null if `mode` is color or the file is unreadable. */
export function useLightImage({ mode, imageUri }: AlarmConfig['screenLight']): LightImage | null {
  const { media } = useServices();
  const [readableUri, setReadableUri] = useState<string | null>(null);
  const uri = mode === 'image' ? imageUri : null;

  useEffect(() => {
    if (uri === null) return;
    let isCurrent = true;
    void media.isImageReadable(uri).then((isReadable) => {
      if (isCurrent && isReadable) setReadableUri(uri);
    });
    return () => {
      isCurrent = false;
    };
  }, [media, uri]);

  return uri !== null && uri === readableUri ? { uri, onError: () => setReadableUri(null) } : null;
}
