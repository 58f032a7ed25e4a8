import type { PickedFile, PickFile } from './pick-file-type';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // Safari sends no events to an input that is outside the document.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export async function readPicked(file: File, maxBytes: number): Promise<PickedFile> {
  return file.size > maxBytes
    ? { kind: 'tooLarge' }
    : { kind: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export const pickFile: PickFile = async (maxBytes) => {
  const file = await chooseFile();
  return file ? readPicked(file, maxBytes) : { kind: 'cancelled' };
};
