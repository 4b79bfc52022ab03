import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shareOutputFile, type FileShareError } from '../api/storage/outputFiles';
import { useServices } from './useServices';

interface Screenshot {
  isSharing: boolean;
  error: FileShareError | null;
  /** Shares the frame that was just drawn to `gl`, as a PNG file. */
  shareFrame: (gl: WebGL2RenderingContext) => void;
  dismissError: () => void;
}

const FILE_NAME = 'Joistwright-3D.png';

export function useScreenshot(): Screenshot {
  const { t } = useTranslation();
  const services = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const [error, setError] = useState<FileShareError | null>(null);

  async function sharePng(content: Uint8Array): Promise<void> {
    const file = { fileName: FILE_NAME, content, mimeType: 'image/png' };
    const result = await shareOutputFile(file, t('viewer.screenshot'), services);
    setError(result.ok ? null : result.error);
  }

  function shareFrame(gl: WebGL2RenderingContext): void {
    setIsSharing(true);
    services.glSnapshot
      .capturePng(gl)
      .then(sharePng, () => setError('write_failed'))
      .finally(() => setIsSharing(false));
  }

  return { isSharing, error, shareFrame, dismissError: () => setError(null) };
}
