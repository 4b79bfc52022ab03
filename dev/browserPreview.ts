import type {
  FilePicker,
  GlSnapshotService,
  PrintService,
  Services,
  ShareService,
} from '../src/api/services';
import { createDevServices } from './devServices';
import { createFakeFiles, type FakeFiles } from './fakes/fakeFiles';

const filePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};

const glSnapshot: GlSnapshotService = {
  capturePng: async ({ canvas }) => {
    const response = await fetch((canvas as HTMLCanvasElement).toDataURL('image/png'));
    return new Uint8Array(await response.arrayBuffer());
  },
};

/** A web page cannot make a PDF, so the file holds the HTML that `openPrintPreview` shows. */
const print: PrintService = { printToPdf: async ({ html }) => new TextEncoder().encode(html) };

/** Opens the pages in a new tab with the browser's print dialog, which can save them as a PDF. */
function openPrintPreview(htmlBytes: Uint8Array): void {
  const tab = window.open(
    URL.createObjectURL(new Blob([htmlBytes.slice()], { type: 'text/html' })),
  );
  if (!tab) throw new Error('window.open was blocked');
  tab.addEventListener('load', () => tab.print());
}

/** A download, or the print dialog for a PDF, stands in for the share sheet. */
function createDownloadService(files: FakeFiles): ShareService {
  return {
    shareFile: async (uri, { mimeType }) => {
      const { fileName, bytes } = files.getFile(uri);
      if (mimeType === 'application/pdf') {
        openPrintPreview(bytes);
        return;
      }
      const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
  };
}

/** On a phone, tapping a control leaves the focus in a text field; a browser would move it. */
function keepFieldFocusOnTap(): void {
  document.addEventListener('mousedown', (event) => {
    const isTyping = document.activeElement?.matches('input, textarea');
    const isControl =
      event.target instanceof Element &&
      event.target.closest('button, [role=toolbar], [role=tab], [role=radio], [role=switch]');
    if (isTyping && isControl) event.preventDefault();
  });
}

/** A browser follows a tap on a canvas with a click, which would hit the dialog that the tap opened. */
function suppressClickAfterGesture(): void {
  document.addEventListener('touchend', (event) => {
    const isOnCanvas =
      event.target instanceof HTMLElement && event.target.style.touchAction === 'none';
    if (isOnCanvas && event.cancelable) event.preventDefault();
  });
}

/**
 * On a phone, a covered screen keeps its layout. With `display: none`, a list would measure its
 * rows as 0 pt high and mount all of them.
 */
function keepCoveredScreenLayout(): void {
  const textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}

/** `?store=<mode>`, `?premium=1` or `0`, and `?disk=full` control the stand-ins. */
export function setUpBrowserPreview(): Services {
  const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
  const files = createFakeFiles();
  if (parameters.disk === 'full') files.setFreeBytes(0);
  keepFieldFocusOnTap();
  suppressClickAfterGesture();
  keepCoveredScreenLayout();

  return {
    ...createDevServices(parameters),
    files,
    filePicker,
    glSnapshot,
    print,
    share: createDownloadService(files),
    // `crypto.randomUUID` is missing when the preview is opened over plain HTTP from another device.
    ids: { createId: () => crypto.getRandomValues(new Uint32Array(4)).join('-') },
  };
}
