import { useEffect, useEffectEvent, useState } from 'react';
import type { ExportOptions } from '../api/export/exportOptions';
import { shareExport, type ExportError, type ExportStage } from '../api/storage/shareExport';
import { useDeckModel } from './useDeckModel';
import { useProject } from './useProject';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

interface Export {
  /** Null while no export is running. */
  stage: ExportStage | null;
  error: ExportError | null;
  /** Does nothing while an export is running. */
  startExport: (options: ExportOptions) => void;
  cancelExport: () => void;
}

/** Lets the progress indicator appear before serializing blocks the thread. */
const START_DELAY_MS = 50;

export function useExport(): Export {
  const services = useServices();
  const { project } = useProject();
  const model = useDeckModel();
  const { business } = useSettings().settings;
  const [request, setRequest] = useState<ExportOptions | null>(null);
  const [stage, setStage] = useState<ExportStage>('building');
  const [error, setError] = useState<ExportError | null>(null);

  // It runs after a render, so it sees the text that the starting tap committed.
  const runExport = useEffectEvent(async (options: ExportOptions, signal: AbortSignal) => {
    const source = { project, model, business, createdAt: services.clock.getDate().toISOString() };
    const result = await shareExport(source, options, services, { signal, onStage: setStage });
    if (signal.aborted) return;
    setError(result.ok ? null : result.error);
    setRequest(null);
  });

  useEffect(() => {
    if (!request) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(() => void runExport(request, controller.signal), START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [request]);

  function startExport(options: ExportOptions): void {
    if (request) return;
    setError(null);
    setStage('building');
    setRequest(options);
  }

  return { stage: request && stage, error, startExport, cancelExport: () => setRequest(null) };
}
