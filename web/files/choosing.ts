import type { DeviceFiles, DropHandlers, LocalFile } from '../../app/services/device-files.ts';

const DOCUMENTS = {
  pdf: '.pdf,application/pdf',
  recording: 'audio/*,video/*,.mp3,.m4a,.wav',
  table: '.csv,.tsv,.txt,.xlsx',
};
// Named one by one, since Safari then converts HEIC.
const PICTURES = 'image/jpeg,image/png,image/webp,image/gif';

const local = (file: File): LocalFile => ({ name: file.name, size: file.size, body: file });

function choose(accept: string, multiple: boolean): Promise<LocalFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  // Safari reports nothing from an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], local));
      input.remove();
    };
    input.click();
  });
}

async function filesUnder(entry: FileSystemEntry): Promise<File[]> {
  if (entry.name.startsWith('.')) return [];
  if (entry.isFile)
    return [await new Promise<File>((...settle) => (entry as FileSystemFileEntry).file(...settle))];
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const entries: FileSystemEntry[] = [];
  // A folder is listed a hundred entries at a time.
  for (;;) {
    const more = await new Promise<FileSystemEntry[]>((...settle) => reader.readEntries(...settle));
    if (more.length === 0) break;
    entries.push(...more);
  }
  entries.sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }));
  return (await Promise.all(entries.map(filesUnder))).flat();
}

async function droppedFiles({ items }: DataTransfer): Promise<File[]> {
  const found = Array.from(items, item => {
    const entry = item.webkitGetAsEntry();
    return entry?.isDirectory ? filesUnder(entry) : Promise.resolve(item.getAsFile() ?? []);
  });
  return (await Promise.all(found)).flat();
}

/** Only the latest, such as one in a dialog, gets the files. */
const watchers: DropHandlers[] = [];

function watchDrops(handlers: DropHandlers): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  watchers.push(handlers);

  function take(event: Event, data: DataTransfer | null): data is DataTransfer {
    const isOurs = watchers.at(-1) === handlers && !!data?.types.includes('Files');
    if (isOurs) event.preventDefault();
    return isOurs;
  }

  function onDrop(event: DragEvent): void {
    handlers.onHover(false);
    if (!take(event, event.dataTransfer)) return;
    void droppedFiles(event.dataTransfer).then(files => handlers.onFiles(files.map(local)));
  }

  function onPaste(event: ClipboardEvent): void {
    const data = event.clipboardData;
    // Office programs copy a picture of the text along with the text.
    if (data?.getData('text/plain') && data.getData('text/html')) return;
    if (take(event, data)) handlers.onFiles(Array.from(data.files, local));
  }

  addEventListener('dragover', event => handlers.onHover(take(event, event.dataTransfer)), options);
  addEventListener('dragleave', event => event.relatedTarget ?? handlers.onHover(false), options);
  addEventListener('drop', onDrop, options);
  addEventListener('paste', onPaste, options);
  return () => {
    watching.abort();
    watchers.splice(watchers.indexOf(handlers), 1);
  };
}

export const choosing: Pick<DeviceFiles, 'pickDocuments' | 'pickMedia' | 'watchDrops'> = {
  pickDocuments: ({ only, multiple = false } = {}) => choose(only ? DOCUMENTS[only] : '', multiple),
  pickMedia: ({ videos, multiple = false } = {}) =>
    choose(videos ? `${PICTURES},video/*` : PICTURES, multiple),
  watchDrops,
};
