import { useEffect } from 'react';

import { useServices } from './use-services';

/** Keeps imported files while the calling screen is mounted, then deletes the unused ones. */
export function useRetainedFiles(): void {
  const { media } = useServices();
  useEffect(() => {
    const releaseFiles = media.retainFiles();
    return () => void releaseFiles();
  }, [media]);
}
